import { getLocales } from 'expo-localization';

/** Formats amounts given in minor units. */
export interface MoneyFormat {
  /** "$12.50" */
  formatExact(amount: number): string;
  /** "$13", for values and totals. An amount under 1 keeps its cents. */
  formatRounded(amount: number): string;
  /** "+$13" or "−$13" */
  formatChange(amount: number): string;
}

const locale = getLocales()[0].languageTag;
const numberFormat = new Intl.NumberFormat(locale);
// Constructing an Intl formatter is slow on Hermes.
const moneyFormats = new Map<string, MoneyFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function createMoneyFormat(currency: string): MoneyFormat {
  const createFormat = (digitCount: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  const exactFormat = createFormat(2);
  const wholeFormat = createFormat(0);
  const formatRounded = (amount: number) =>
    (amount !== 0 && Math.abs(amount) < 100 ? exactFormat : wholeFormat).format(amount / 100);
  return {
    formatExact: (amount) => exactFormat.format(amount / 100),
    formatRounded,
    formatChange: (amount) => `${amount < 0 ? '−' : '+'}${formatRounded(Math.abs(amount))}`,
  };
}

export function getMoneyFormat(currency: string): MoneyFormat {
  const format = moneyFormats.get(currency) ?? createMoneyFormat(currency);
  moneyFormats.set(currency, format);
  return format;
}

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Replaces the spaces of `text` with non-breaking ones. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** The result stays on one line, unless `options` spell out the month. */
export function formatDate(
  date: Date,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' },
): string {
  // A formatter keeps the time zone in which it was created, and phones travel.
  const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(key, format);
  const text = format.format(date);
  return options.month === 'long' ? text : preventLineBreaks(text);
}

/** Joins the parts that are present with middle dots. */
export function joinDetails(
  parts: readonly (string | number | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

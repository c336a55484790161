import type { ValueRange } from '@/core/collectionValue';
import { parseLocalDate } from '@/core/localDate';
import { i18n } from '@/i18n';
import { formatDate, type MoneyFormat } from '@/i18n/format';

export function formatValueRange({ low, high }: ValueRange, money: MoneyFormat): string {
  return i18n.t('value.range', { low: money.formatRounded(low), high: money.formatRounded(high) });
}

/** Formats a `YYYY-MM-DD` day as that same day in every time zone. */
export function formatUtcDate(date: string, options?: Intl.DateTimeFormatOptions): string {
  return formatDate(parseLocalDate(date), options);
}

/** Amounts are integer minor units in the app and decimal strings in the API. */

export function toMinorUnits(decimalAmount: string): number {
  return Math.round(Number(decimalAmount) * 100);
}

export function toDecimalAmount(minorUnits: number): string {
  return (minorUnits / 100).toFixed(2);
}

/**
 * Returns the minor units of a typed amount such as "12", "12.50" or "12,50", or null for other
 * text. "1,250" is null, because its comma could be either separator.
 */
export function parseTypedAmount(text: string): number | null {
  const decimalAmount = text.trim().replace(',', '.');
  return /^(\d{1,9}\.?|\d{0,9}\.\d{1,2})$/.test(decimalAmount) ? toMinorUnits(decimalAmount) : null;
}

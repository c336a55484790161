/** Amounts are integer minor units in the app and decimal strings in the API. */

const MINOR_UNITS_PER_UNIT = 100;

export function toMinorUnits(decimalAmount: string): number {
  return Math.round(Number(decimalAmount) * MINOR_UNITS_PER_UNIT);
}

export function toDecimalAmount(minorUnits: number): string {
  return (minorUnits / MINOR_UNITS_PER_UNIT).toFixed(2);
}

/**
 * Returns the minor units of a typed amount such as "12", "12.50" or "12,50", or null for other
 * text. "1,250" is null, because its comma could be either separator.
 */
export function parseTypedAmount(text: string): number | null {
  const decimalAmount = text.trim().replace(',', '.');
  return /^(\d{1,9}\.?|\d{0,9}\.\d{1,2})$/.test(decimalAmount) ? toMinorUnits(decimalAmount) : null;
}

/** Rounds half away from zero, as Intl.NumberFormat does. */
function roundToWholeUnits(amount: number): number {
  const unitCount = Math.sign(amount) * Math.round(Math.abs(amount) / MINOR_UNITS_PER_UNIT);
  return unitCount * MINOR_UNITS_PER_UNIT;
}

/**
 * Rounds the `parts` of a total to whole units that add up to the rounded total. A total under one
 * unit is shown with its cents, so its parts stay exact.
 */
export function roundParts<Name extends string>(parts: Record<Name, number>): Record<Name, number> {
  const total = Object.values<number>(parts).reduce((sum, amount) => sum + amount, 0);
  if (total !== 0 && Math.abs(total) < MINOR_UNITS_PER_UNIT) return parts;
  const roundedParts = { ...parts };
  let subtotal = 0;
  for (const name in parts) {
    const previousSubtotal = subtotal;
    subtotal += parts[name];
    roundedParts[name] = roundToWholeUnits(subtotal) - roundToWholeUnits(previousSubtotal);
  }
  return roundedParts;
}

/** A price within this many percent of the value counts as close to it. */
const TOLERANCE_PERCENT = 3;

interface PriceComparison {
  relation: 'below' | 'close' | 'above';
  /** The distance from the value, as a whole percentage of the value. */
  percent: number;
}

/** Returns null if `value` is 0, of which no percentage exists. */
export function comparePrice(price: number, value: number): PriceComparison | null {
  if (value === 0) return null;
  const percent = Math.round((Math.abs(price - value) / value) * 100);
  if (percent <= TOLERANCE_PERCENT) return { relation: 'close', percent };
  return { relation: price < value ? 'below' : 'above', percent };
}

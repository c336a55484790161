import { addLocalDays, getDayNumber } from '@/core/localDate';
import type { ValuePoint } from '@/core/valueHistory';

export interface AmountDomain {
  min: number;
  max: number;
}

export interface ChartSize {
  width: number;
  height: number;
}

export interface PlottedPoint extends ValuePoint {
  x: number;
  y: number;
}

/** Keeps the dot on a point inside the drawing. */
export const CHART_INSET = 6;
const MIN_TICK_STEP = 100;
const MAX_TICK_INTERVAL_COUNT = 3;
const MAX_DATE_TICK_COUNT = 4;
const DATE_LABEL_WIDTH = 60;

export function getAmountDomain(points: readonly ValuePoint[]): AmountDomain {
  const amounts = points.map(({ amount }) => amount);
  return { min: Math.min(...amounts), max: Math.max(...amounts) };
}

/** Returns ascending round amounts, of which the first and last enclose `domain`. */
export function getAmountTicks({ min, max }: AmountDomain): number[] {
  const roughStep = Math.max((max - min) / MAX_TICK_INTERVAL_COUNT, MIN_TICK_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(Math.ceil(max / step), firstIndex + 1);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

export function countDays(firstDate: string, lastDate: string): number {
  return getDayNumber(lastDate) - getDayNumber(firstDate);
}

/** Returns evenly spaced, distinct days from `firstDate` to `lastDate` that fit in `width`. */
export function getDateTicks(firstDate: string, lastDate: string, width: number): string[] {
  const dayCount = countDays(firstDate, lastDate);
  const fittingCount = Math.max(2, Math.floor(width / DATE_LABEL_WIDTH));
  const intervalCount = Math.min(MAX_DATE_TICK_COUNT - 1, fittingCount - 1, dayCount);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const dayOffset = Math.round((dayCount * index) / intervalCount);
    return addLocalDays(firstDate, dayOffset);
  });
}

export function getY(amount: number, { min, max }: AmountDomain, height: number): number {
  const fraction = max === min ? 0.5 : (amount - min) / (max - min);
  return CHART_INSET + (1 - fraction) * (height - 2 * CHART_INSET);
}

/** Positions at least two points, oldest first, in proportion to their dates. */
export function plotPoints(
  points: readonly ValuePoint[],
  domain: AmountDomain,
  { width, height }: ChartSize,
): PlottedPoint[] {
  const firstDate = points[0]?.date ?? '';
  const dayWidth = (width - CHART_INSET) / countDays(firstDate, points.at(-1)?.date ?? '');
  return points.map(({ date, amount }) => ({
    date,
    amount,
    x: countDays(firstDate, date) * dayWidth,
    y: getY(amount, domain, height),
  }));
}

export function findNearestPoint(points: readonly PlottedPoint[], x: number): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

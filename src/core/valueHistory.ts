import { subMonths } from 'date-fns/subMonths';

import { MEDIA_GRADES } from '@/core/grades';
import { parseLocalDate, toLocalDate } from '@/core/localDate';
import { toMinorUnits } from '@/core/money';
import type { MediaGrade, Schemas } from '@/core/types';

export const VALUE_PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export type ValuePeriod = (typeof VALUE_PERIODS)[number];

export const CHANGE_CAUSES = ['price', 'added', 'removed', 'regraded', 'coverage'] as const;
export type ChangeCause = (typeof CHANGE_CAUSES)[number];

/** An amount in minor units on a UTC day, given as `YYYY-MM-DD`. */
export interface ValuePoint {
  date: string;
  amount: number;
}

/** A day's total, with its difference from the previous snapshot by cause. */
export type Snapshot = ValuePoint & Record<ChangeCause, number>;

/** `unsynced` is the part of `total` that the server's snapshots do not cover yet. */
export type PeriodChange = Record<ChangeCause | 'unsynced' | 'total', number>;

export interface GradePriceChange extends ValuePoint {
  previousAmount: number;
}

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
const NO_CHANGES = { price: 0, added: 0, removed: 0, regraded: 0, coverage: 0 };

export function getUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

export function toSnapshot(row: Schemas['ValueSnapshot']): Snapshot {
  return {
    date: row.date,
    amount: toMinorUnits(row.total_value),
    price: toMinorUnits(row.price_change),
    added: toMinorUnits(row.added_change),
    removed: toMinorUnits(row.removed_change),
    regraded: toMinorUnits(row.regraded_change),
    coverage: toMinorUnits(row.coverage_change),
  };
}

/** Returns the first day of `period`, or undefined for all time. */
export function getPeriodStart(period: ValuePeriod, today: string): string | undefined {
  if (period === 'all') return undefined;
  return toLocalDate(subMonths(parseLocalDate(today), MONTH_COUNTS[period]));
}

/**
 * Returns the snapshots from the last one at or before the start of `period`. They end with
 * `current`, the phone's own total, which may be newer than the server's.
 */
export function selectPeriod(
  snapshots: readonly Snapshot[],
  period: ValuePeriod,
  current: ValuePoint,
): Snapshot[] {
  const start = getPeriodStart(period, current.date) ?? '';
  const startIndex = Math.max(0, snapshots.filter(({ date }) => date <= start).length - 1);
  const pastSnapshots = snapshots.slice(startIndex).filter(({ date }) => date < current.date);
  const todaySnapshot = snapshots.find(({ date }) => date >= current.date);
  return [...pastSnapshots, { ...NO_CHANGES, ...todaySnapshot, ...current }];
}

/** Splits the difference between the first and the last of `snapshots` by cause. */
export function splitChange(snapshots: readonly Snapshot[]): PeriodChange {
  const total = (snapshots.at(-1)?.amount ?? 0) - (snapshots[0]?.amount ?? 0);
  const change = { ...NO_CHANGES, total, unsynced: total };
  for (const snapshot of snapshots.slice(1)) {
    for (const cause of CHANGE_CAUSES) {
      change[cause] += snapshot[cause];
      change.unsynced -= snapshot[cause];
    }
  }
  return change;
}

/** Returns the running sum of price movement, which no import or regrading affects. */
export function accumulatePriceMovement(snapshots: readonly Snapshot[]): ValuePoint[] {
  let amount = 0;
  return snapshots.map(({ date, price }, index) => {
    if (index > 0) amount += price;
    return { date, amount };
  });
}

/** Keeps the changes that moved the price at `grade` from one amount to another. */
export function listGradePriceChanges(
  changes: readonly Schemas['PriceChange'][],
  grade: MediaGrade,
): GradePriceChange[] {
  const gradeIndex = MEDIA_GRADES.indexOf(grade);
  return changes.flatMap(({ date, prices, previous_prices: previousPrices }) => {
    const price = prices[gradeIndex];
    const previousPrice = previousPrices[gradeIndex];
    if (!price || !previousPrice || price === previousPrice) return [];
    return [{ date, amount: toMinorUnits(price), previousAmount: toMinorUnits(previousPrice) }];
  });
}

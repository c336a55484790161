import { addLocalDays, type LocalDate } from '@/core/localDate';
import { countSpins } from '@/core/recap';
import { type DateRange, getPeriod, type Period } from '@/core/recapPeriod';
import type { Spin } from '@/core/types';

export interface ActivityBucket {
  startDate: LocalDate;
  spinCount: number;
}

function getBucketRange({ kind, firstWeekday }: Period, startDate: LocalDate): DateRange {
  return kind === 'year'
    ? getPeriod('month', startDate, firstWeekday)
    : { startDate, endDate: startDate };
}

/** Counts the spins of each day of a week or month, or of each month of a year, in date order. */
export function listActivityBuckets(spins: readonly Spin[], period: Period): ActivityBucket[] {
  const buckets: ActivityBucket[] = [];
  let { startDate } = period;
  while (startDate <= period.endDate) {
    const range = getBucketRange(period, startDate);
    buckets.push({ startDate, spinCount: countSpins(spins, range) });
    startDate = addLocalDays(range.endDate, 1);
  }
  return buckets;
}

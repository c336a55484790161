import { getDayNumber, type LocalDate } from '@/core/localDate';
import { getSpinStatisticsByRecordId } from '@/core/spinStatistics';
import type { CollectionRecord, Spin } from '@/core/types';

/** A longer time unplayed adds no weight. A record never played has this weight too. */
const MAX_UNPLAYED_DAYS = 365;

/**
 * Picks one of `records`, with a chance proportional to the days since it was last played.
 * `randomFraction` is at least 0 and below 1.
 */
export function suggestRecord(
  records: readonly CollectionRecord[],
  spins: readonly Spin[],
  today: LocalDate,
  randomFraction: number,
): CollectionRecord | undefined {
  const statisticsByRecordId = getSpinStatisticsByRecordId(spins);
  const todayNumber = getDayNumber(today);
  let totalWeight = 0;
  const cumulativeWeights = records.map(({ id }) => {
    const lastDate = statisticsByRecordId.get(id)?.lastSpin.local_date;
    const unplayedDays = lastDate ? todayNumber - getDayNumber(lastDate) : MAX_UNPLAYED_DAYS;
    totalWeight += Math.min(Math.max(unplayedDays, 0), MAX_UNPLAYED_DAYS);
    return totalWeight;
  });
  // Every record has been played today.
  if (totalWeight === 0) return records[Math.floor(randomFraction * records.length)];
  return records[cumulativeWeights.findIndex((weight) => weight > randomFraction * totalWeight)];
}

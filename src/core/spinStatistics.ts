import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { Spin } from '@/core/types';

export interface SpinStatistics {
  spinCount: number;
  lastSpin: Spin;
}

/** Maps the id of each record that has been played to its spin count and latest spin. */
export const getSpinStatisticsByRecordId = memoizeByIdentity(
  (spins: readonly Spin[]): ReadonlyMap<string, SpinStatistics> => {
    const statisticsByRecordId = new Map<string, SpinStatistics>();
    for (const spin of spins) {
      const statistics = statisticsByRecordId.get(spin.record_id);
      if (statistics) {
        statistics.spinCount += 1;
        if (spin.played_at > statistics.lastSpin.played_at) statistics.lastSpin = spin;
      } else {
        statisticsByRecordId.set(spin.record_id, { spinCount: 1, lastSpin: spin });
      }
    }
    return statisticsByRecordId;
  },
);

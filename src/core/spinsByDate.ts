import type { LocalDate } from '@/core/localDate';
import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { Spin } from '@/core/types';

export type SpinsByDate = ReadonlyMap<LocalDate, readonly Spin[]>;

/** Groups `spins` by `local_date`. Neither the dates nor a date's spins are ordered. */
export const groupSpinsByDate = memoizeByIdentity((spins: readonly Spin[]): SpinsByDate => {
  const spinsByDate = new Map<LocalDate, Spin[]>();
  for (const spin of spins) {
    const spinsOfDate = spinsByDate.get(spin.local_date);
    if (spinsOfDate) spinsOfDate.push(spin);
    else spinsByDate.set(spin.local_date, [spin]);
  }
  return spinsByDate;
});

export function sortLatestFirst(spins: readonly Spin[]): Spin[] {
  return [...spins].sort((a, b) => Date.parse(b.played_at) - Date.parse(a.played_at));
}

/** Returns the id of the record with the most spins on `date`. The later spin breaks a tie. */
export function getTopRecordId(spinsByDate: SpinsByDate, date: LocalDate): string | undefined {
  const countsByRecordId = new Map<string, number>();
  for (const { record_id: recordId } of sortLatestFirst(spinsByDate.get(date) ?? [])) {
    countsByRecordId.set(recordId, (countsByRecordId.get(recordId) ?? 0) + 1);
  }
  return [...countsByRecordId].sort(([, a], [, b]) => b - a)[0]?.[0];
}

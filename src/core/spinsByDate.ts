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

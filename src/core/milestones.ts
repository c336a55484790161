import { addLocalDays, type LocalDate } from '@/core/localDate';
import { listRuns } from '@/core/streak';
import type { Spin } from '@/core/types';

export const MILESTONES = [7, 30, 100, 365] as const;
/** A streak's length in days. */
export type Milestone = (typeof MILESTONES)[number];

/** Returns the highest milestone above `previousDays` that `days` reaches. */
export function findPassedMilestone(previousDays: number, days: number): Milestone | undefined {
  return MILESTONES.filter((milestone) => previousDays < milestone && milestone <= days).at(-1);
}

/** Returns the days with which `spins` last reached `milestone`, or none if they never did. */
export function listMilestoneDates(spins: readonly Spin[], milestone: Milestone): LocalDate[] {
  const run = listRuns(spins)
    .filter(({ dayCount }) => dayCount >= milestone)
    .at(-1);
  if (!run) return [];
  const firstDate = addLocalDays(run.lastDate, 1 - run.dayCount);
  return Array.from({ length: milestone }, (_, index) => addLocalDays(firstDate, index));
}

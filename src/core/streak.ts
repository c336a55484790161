import { addLocalDays, getDayNumber, type LocalDate } from '@/core/localDate';
import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import { groupSpinsByDate } from '@/core/spinsByDate';
import type { Spin } from '@/core/types';

export interface Streak {
  /** 0 once a whole day has passed without a spin. */
  currentDays: number;
  longestDays: number;
  /** True while the last spin was yesterday. */
  isAtRisk: boolean;
  lastSpinDate: LocalDate | null;
}

/** Consecutive days that each have a spin. */
interface Run {
  lastDate: LocalDate;
  dayCount: number;
}

/** Returns the runs in `spins`, oldest first. */
export const listRuns = memoizeByIdentity((spins: readonly Spin[]): readonly Run[] => {
  const runs: Run[] = [];
  let previousDayNumber = -Infinity;
  for (const date of [...groupSpinsByDate(spins).keys()].sort()) {
    const dayNumber = getDayNumber(date);
    const run = runs.at(-1);
    if (run && dayNumber === previousDayNumber + 1) {
      run.lastDate = date;
      run.dayCount += 1;
    } else {
      runs.push({ lastDate: date, dayCount: 1 });
    }
    previousDayNumber = dayNumber;
  }
  return runs;
});

export function calculateStreak(spins: readonly Spin[], today: LocalDate): Streak {
  const runs = listRuns(spins);
  const lastRun = runs.at(-1);
  if (!lastRun) return { currentDays: 0, longestDays: 0, isAtRisk: false, lastSpinDate: null };
  // Negative after a westward flight, when the last spin is dated tomorrow.
  const daysSinceLastSpin = getDayNumber(today) - getDayNumber(lastRun.lastDate);
  return {
    currentDays: daysSinceLastSpin <= 1 ? lastRun.dayCount : 0,
    longestDays: Math.max(...runs.map(({ dayCount }) => dayCount)),
    isAtRisk: daysSinceLastSpin === 1,
    lastSpinDate: lastRun.lastDate,
  };
}

/**
 * Returns the length of the streak that a spin for yesterday would continue, or 0 unless yesterday
 * has no spin and the day before has one.
 */
export function getRestorableStreakDays(spins: readonly Spin[], today: LocalDate): number {
  const lastDate = addLocalDays(today, -2);
  return listRuns(spins).find((run) => run.lastDate === lastDate)?.dayCount ?? 0;
}

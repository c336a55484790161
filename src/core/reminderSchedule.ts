import { set } from 'date-fns/set';

import { addLocalDays, parseLocalDate, toLocalDate } from '@/core/localDate';
import { groupSpinsByDate } from '@/core/spinsByDate';
import { calculateStreak } from '@/core/streak';
import type { Spin } from '@/core/types';

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export interface PlannedReminder {
  date: Date;
  /** The streak that ends that night unless a spin is logged, or 0. */
  streakDays: number;
}

/** The app may stay closed this long before reminders stop. iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 14;

/** Returns a reminder at `time` for each coming day, today included, that has no spin yet. */
export function planReminders(
  spins: readonly Spin[],
  time: TimeOfDay,
  now: Date,
): PlannedReminder[] {
  const today = toLocalDate(now);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addLocalDays(today, index))
    .filter((localDate) => !groupSpinsByDate(spins).has(localDate))
    .map((localDate) => ({
      date: set(parseLocalDate(localDate), time),
      streakDays: calculateStreak(spins, localDate).currentDays,
    }))
    .filter(({ date }) => date > now);
}

import { addLocalDays, type LocalDate } from '@/core/localDate';
import type { SpinDay } from '@/repositories/spins';

/** Returns undefined for a date on which a spin can no longer be logged. */
export function getSpinDay(date: LocalDate, today: LocalDate): SpinDay | undefined {
  if (date === today) return 'today';
  return date === addLocalDays(today, -1) ? 'yesterday' : undefined;
}

import type { LocalDate } from '@/core/localDate';
import { groupSpinsByDate } from '@/core/spinsByDate';
import type { Spin } from '@/core/types';

const MAX_DAILY_SPINS_PER_RECORD = 50;

export function isSpinLimitReached(
  spins: readonly Spin[],
  recordId: string,
  date: LocalDate,
): boolean {
  const spinsOfDate = groupSpinsByDate(spins).get(date) ?? [];
  const spinCount = spinsOfDate.filter((spin) => spin.record_id === recordId).length;
  return spinCount >= MAX_DAILY_SPINS_PER_RECORD;
}

import type { LocalDate } from '@/core/localDate';
import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import { groupSpinsByDate, sortLatestFirst } from '@/core/spinsByDate';
import type { Spin } from '@/core/types';

export type HistoryItem =
  | { type: 'day'; date: LocalDate; spinCount: number }
  | { type: 'spin'; spin: Spin; isFirst: boolean; isLast: boolean };

/** Returns each day's heading followed by its spins, latest first. */
export const listHistoryItems = memoizeByIdentity((spins: readonly Spin[]): HistoryItem[] =>
  [...groupSpinsByDate(spins)]
    .sort(([dateA], [dateB]) => (dateA < dateB ? 1 : -1))
    .flatMap(([date, spinsOfDate]): HistoryItem[] => [
      { type: 'day', date, spinCount: spinsOfDate.length },
      ...sortLatestFirst(spinsOfDate).map((spin, index) => ({
        type: 'spin' as const,
        spin,
        isFirst: index === 0,
        isLast: index === spinsOfDate.length - 1,
      })),
    ]),
);

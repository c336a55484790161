import type { Day } from 'date-fns';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addLocalDays, type LocalDate, toLocalDate } from '@/core/localDate';

export const DAYS_PER_WEEK = 7;

/** Returns the whole weeks that cover the month of `month`, with days of the adjacent months. */
export function listCalendarWeeks(month: Date, firstWeekday: Day): LocalDate[][] {
  const interval = { start: startOfMonth(month), end: endOfMonth(month) };
  return eachWeekOfInterval(interval, { weekStartsOn: firstWeekday }).map((weekStart) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
      addLocalDays(toLocalDate(weekStart), index),
    ),
  );
}

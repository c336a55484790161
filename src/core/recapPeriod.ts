import type { Day } from 'date-fns';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '@/core/localDate';

export const PERIOD_KINDS = ['week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Includes both of its dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface Period extends DateRange {
  kind: PeriodKind;
  firstWeekday: Day;
}

const BOUNDARY_FUNCTIONS = {
  week: [startOfWeek, endOfWeek],
  month: [startOfMonth, endOfMonth],
  year: [startOfYear, endOfYear],
} as const;

/** Returns the week, month or year that contains `date`. */
export function getPeriod(kind: PeriodKind, date: LocalDate, firstWeekday: Day): Period {
  const [getStart, getEnd] = BOUNDARY_FUNCTIONS[kind];
  const time = parseLocalDate(date);
  const options = { weekStartsOn: firstWeekday };
  return {
    kind,
    firstWeekday,
    startDate: toLocalDate(getStart(time, options)),
    endDate: toLocalDate(getEnd(time, options)),
  };
}

export function getPreviousPeriod({ kind, startDate, firstWeekday }: Period): Period {
  return getPeriod(kind, addLocalDays(startDate, -1), firstWeekday);
}

export function getNextPeriod({ kind, endDate, firstWeekday }: Period): Period {
  return getPeriod(kind, addLocalDays(endDate, 1), firstWeekday);
}

export function containsDate({ startDate, endDate }: DateRange, date: LocalDate): boolean {
  return startDate <= date && date <= endDate;
}

import type { Day } from 'date-fns';
import { getCalendars, Weekday } from 'expo-localization';

/** Returns the day on which the phone's weeks start, as date-fns counts: 0 is Sunday. */
export function getFirstWeekday(): Day {
  return ((getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day;
}

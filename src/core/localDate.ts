import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day without a time zone, as `yyyy-MM-dd`. Such strings sort chronologically. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

/** Returns the day that the phone's time zone has at `time`. */
export function toLocalDate(time: Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns noon of `date` in the phone's time zone. Daylight saving can skip midnight. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns the days since 1970-01-01. A date-only string parses as UTC, where days are equal. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

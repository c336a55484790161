import { addLocalDays, type LocalDate, parseLocalDate } from '@/core/localDate';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';

/** Returns "Today", "Yesterday" or "Friday, January 8", with the year unless it is today's. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return i18n.t('listening.today');
  if (date === addLocalDays(today, -1)) return i18n.t('listening.yesterday');
  return formatDate(parseLocalDate(date), {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: getYearOption(date, today),
  });
}

/** Returns "January", with the year unless it is today's. */
export function formatMonth(date: LocalDate, today: LocalDate): string {
  return formatDate(parseLocalDate(date), { month: 'long', year: getYearOption(date, today) });
}

export function formatTime(time: Date): string {
  return formatDate(time, { hour: 'numeric', minute: '2-digit' });
}

function getYearOption(date: LocalDate, today: LocalDate): 'numeric' | undefined {
  return date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
}

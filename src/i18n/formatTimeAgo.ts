import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { i18n } from '@/i18n';
import { formatDate, preventLineBreaks } from '@/i18n/format';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function formatDuration(minutes: number): string {
  if (minutes < 1) return i18n.t('common.timeAgo.now');
  if (minutes < MINUTES_PER_HOUR) return i18n.t('common.timeAgo.minutes', { minutes });
  if (minutes < MINUTES_PER_DAY) {
    return i18n.t('common.timeAgo.hours', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return i18n.t('common.timeAgo.days', { days: Math.floor(minutes / MINUTES_PER_DAY) });
}

/** Returns "just now", "4 min", "3 h" or "2 d", and the date after a week. */
export function formatTimeAgo(isoTime: string): string {
  const time = new Date(isoTime);
  const now = new Date();
  const minutes = differenceInMinutes(now, time);
  if (minutes < MINUTES_PER_WEEK) return preventLineBreaks(formatDuration(minutes));
  const year = time.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return formatDate(time, { day: 'numeric', month: 'short', year });
}

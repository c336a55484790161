import { getDayNumber, parseLocalDate, toLocalDate } from '@/core/localDate';
import type { Spin } from '@/core/types';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';

/** Returns "Today", "Yesterday", "Tue", "Mar 4" or "Mar 2025": the older, the less precise. */
export function formatLastPlayed(spin: Spin, today = toLocalDate(new Date())): string {
  const ageInDays = getDayNumber(today) - getDayNumber(spin.local_date);
  const date = parseLocalDate(spin.local_date);
  if (ageInDays <= 0) return i18n.t('listening.today');
  if (ageInDays === 1) return i18n.t('listening.yesterday');
  if (ageInDays < 7) return formatDate(date, { weekday: 'short' });
  if (ageInDays < 180) return formatDate(date, { day: 'numeric', month: 'short' });
  return formatDate(date, { month: 'short', year: 'numeric' });
}

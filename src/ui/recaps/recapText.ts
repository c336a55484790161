import { parseLocalDate } from '@/core/localDate';
import type { Recap } from '@/core/recap';
import type { Period } from '@/core/recapPeriod';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';

/** How many records a card names. */
export const LISTED_RECORD_COUNT = 5;

/** "Jan 3 – Jan 9, 2027", "January 2027" or "2027". */
export function formatPeriod({ kind, startDate, endDate }: Period): string {
  const startTime = parseLocalDate(startDate);
  if (kind === 'year') return formatDate(startTime, { year: 'numeric' });
  if (kind === 'month') return formatDate(startTime, { month: 'long', year: 'numeric' });
  return i18n.t('recaps.dateRange', {
    start: formatDate(startTime, { day: 'numeric', month: 'short' }),
    end: formatDate(parseLocalDate(endDate)),
  });
}

/** "My 2027 on vinyl" */
export function formatHeadline(period: Period): string {
  return i18n.t(`recaps.card.headline.${period.kind}`, { period: formatPeriod(period) });
}

/** Returns the content of a card as sentences, for a screen reader. */
export function formatRecapLabel({ period, spinCount, genres, topRecords }: Recap): string {
  return [
    i18n.t('recaps.card.summary', {
      period: formatPeriod(period),
      spins: formatSpinCount(spinCount),
    }),
    ...genres.slice(0, 1).map(({ item }) => i18n.t('recaps.card.genreSummary', { genre: item })),
    ...topRecords.slice(0, LISTED_RECORD_COUNT).map((entry) =>
      i18n.t('recaps.card.recordSummary', {
        title: entry.item.title,
        artist: entry.item.artist,
        spins: formatSpinCount(entry.spinCount),
      }),
    ),
  ].join(' ');
}

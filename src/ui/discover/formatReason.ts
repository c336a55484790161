import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';

type Reason = Schemas['SuggestionReason'];

const MAX_GENRE_COUNT = 2;

export function formatGenres(genres: readonly string[]): string {
  return genres.slice(0, MAX_GENRE_COUNT).join(', ');
}

export function formatReason({ code, artist, count, genres }: Reason): string {
  switch (code) {
    case 'owned_artist':
      return i18n.t('discover.reasons.ownedArtist', { count, artist });
    case 'shared_artists':
      return i18n.t('discover.reasons.sharedArtists', { count });
    case 'shared_genres':
      return i18n.t('discover.reasons.sharedGenres', { genres: formatGenres(genres) });
    case 'open_room':
      return i18n.t('discover.reasons.openRoom');
  }
}

export function formatCollectorReason(reason: Reason): string {
  return reason.code === 'shared_genres'
    ? i18n.t('discover.reasons.collectorGenres', { genres: formatGenres(reason.genres) })
    : formatReason(reason);
}

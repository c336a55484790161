import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';

/** Returns "1,204 members · 18 here now", without the second part for an empty room. */
export function formatRoomCounts(memberCount: number, hereCount: number): string {
  return joinDetails([
    i18n.t('chat.room.memberCount', { count: memberCount }),
    hereCount > 0 && i18n.t('chat.room.hereCount', { count: hereCount }),
  ]);
}

import type { Tables } from '@/db/CollectionCache';
import type { OutboxEntry } from '@/db/outbox';
import { i18n } from '@/i18n';
import { getErrorCodeText } from '@/ui/errors';

const MAX_TITLE_COUNT = 20;

function getReason(errorCode: string): string {
  return errorCode === 'not_found' ? i18n.t('sync.recordGone') : getErrorCodeText(errorCode);
}

/** Returns each reason why `entry` failed. For a bulk call, `titles` names the records concerned. */
export function describeRefusal(
  { operation, errorCode = 'unknown', rejectionCodes }: OutboxEntry,
  records: Tables['records'],
): { reason: string; titles: string[] }[] {
  if (!rejectionCodes || !('recordIds' in operation)) {
    return [{ reason: getReason(errorCode), titles: [] }];
  }
  return [...new Set(rejectionCodes)].map((code) => ({
    reason: getReason(code),
    titles: operation.recordIds
      .filter((_, index) => rejectionCodes[index] === code)
      .slice(0, MAX_TITLE_COUNT)
      .map((id) => records.get(id)?.title ?? i18n.t('sync.unknownRecord')),
  }));
}

import type { OutboxEntry } from '@/db/outbox';
import { useCollection } from '@/hooks/useCollection';

export function useOutboxCount(status: OutboxEntry['status']): number {
  return useCollection(({ outbox }) => outbox.filter((entry) => entry.status === status).length);
}

/** The number of edits that exist only on this phone, whether waiting or refused. */
export function useUnsentCount(): number {
  return useOutboxCount('pending') + useOutboxCount('failed');
}

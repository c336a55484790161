import { getEntryWithDependents, type OutboxEntry } from '@/db/outbox';
import type { LocalCollection } from '@/services/sync/LocalCollection';

/** Actions on a failed entry. Each also covers the entries that depend on it. */
export function createOutboxRepository(collection: LocalCollection) {
  const getGroup = (entry: OutboxEntry) =>
    getEntryWithDependents(collection.store.getState().outbox, entry);

  return {
    retry: (entry: OutboxEntry): Promise<void> =>
      collection.updateEntries(
        getGroup(entry).map(({ sequence, operation, editedAt }) => ({
          sequence,
          operation,
          editedAt,
          status: 'pending',
          serverErrorCount: 0,
        })),
      ),

    discard: (entry: OutboxEntry): Promise<void> => collection.removeEntries(getGroup(entry)),
  };
}

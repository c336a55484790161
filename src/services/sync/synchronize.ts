import type { ApiClient } from '@/services/api/client';
import type { LocalCollection } from '@/services/sync/LocalCollection';
import { pullRows, pullValuations } from '@/services/sync/pullChanges';
import { clearSentEntries, pushOutbox } from '@/services/sync/pushOutbox';

/** Sends the outbox and fetches the server's changes. Calls must not overlap. */
export async function synchronize(collection: LocalCollection, api: ApiClient): Promise<void> {
  try {
    await pushOutbox(collection, api);
  } finally {
    // An entry that the server cannot take yet does not hold back incoming changes.
    const sentEntries = collection.store
      .getState()
      .outbox.filter(({ status }) => status === 'sent');
    await pullRows(collection, api);
    await clearSentEntries(collection, sentEntries);
    await pullValuations(collection, api);
  }
}

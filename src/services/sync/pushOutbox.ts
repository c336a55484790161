import { getEntryWithDependents, getPhotoToUpload, type OutboxEntry } from '@/db/outbox';
import type { ApiClient } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { uploadPhoto } from '@/services/api/uploadPhoto';
import type { LocalCollection } from '@/services/sync/LocalCollection';
import { sendOperation } from '@/services/sync/sendOperation';

const TEMPORARY_STATUSES = [401, 429, 502, 503, 504];
const MAX_SERVER_ERROR_COUNT = 5;

/** Sends the pending entries in order. Throws, keeping the entry, on a failure that may pass. */
export async function pushOutbox(collection: LocalCollection, api: ApiClient): Promise<void> {
  const findPendingEntry = () =>
    collection.store.getState().outbox.find(({ status }) => status === 'pending');

  for (let entry = findPendingEntry(); entry; entry = findPendingEntry()) {
    try {
      await sendEntry(collection, api, entry);
    } catch (error) {
      if (!(error instanceof ApiError) || TEMPORARY_STATUSES.includes(error.status)) throw error;
      const serverErrorCount = entry.serverErrorCount + 1;
      if (error.status === 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
        await collection.updateEntries([{ ...entry, serverErrorCount }]);
        throw error;
      }
      await failEntry(collection, entry, error.code);
    }
  }
}

async function sendEntry(
  collection: LocalCollection,
  api: ApiClient,
  entry: OutboxEntry,
): Promise<void> {
  const { operation } = entry;
  const mediaId = getPhotoToUpload(operation);
  if (mediaId) {
    const file = await collection.photoFiles.open(mediaId);
    if (!file) return failEntry(collection, entry, 'photo_missing');
    await uploadPhoto(api, mediaId, file);
  }
  const bulkResult = await sendOperation(api, operation, entry.editedAt);
  await collection.updateEntries([
    {
      ...entry,
      status: 'sent',
      rejectedRecordIds: bulkResult?.rejected_record_ids,
      rejectionCodes: bulkResult?.rejection_codes,
    },
  ]);
}

function failEntry(
  collection: LocalCollection,
  entry: OutboxEntry,
  errorCode: string,
): Promise<void> {
  const group = getEntryWithDependents(collection.store.getState().outbox, entry);
  return collection.updateEntries(
    group.map((member) => ({ ...member, status: 'failed', errorCode })),
  );
}

/**
 * Clears `sentEntries` once a pull has brought their rows. The part of a bulk call that the server
 * rejected stays, as a failed entry.
 */
export async function clearSentEntries(
  collection: LocalCollection,
  sentEntries: readonly OutboxEntry[],
): Promise<void> {
  const appliedEntries: OutboxEntry[] = [];
  for (const { rejectedRecordIds: recordIds = [], ...entry } of sentEntries) {
    if ('recordIds' in entry.operation && recordIds.length > 0) {
      const operation = { ...entry.operation, recordIds };
      await failEntry(collection, { ...entry, operation }, entry.rejectionCodes?.[0] ?? 'unknown');
    } else {
      appliedEntries.push(entry);
    }
  }
  await collection.removeEntries(appliedEntries);
}

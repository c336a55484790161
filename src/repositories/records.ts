import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { CollectionRecord } from '@/core/types';
import type { Tables } from '@/db/CollectionCache';
import type { BulkRecordChanges, RecordFields, ReleasePreview } from '@/db/outbox';
import { getChangedFields } from '@/repositories/getChangedFields';
import { savePhotoFile } from '@/repositories/savePhotoFile';
import type { LocalCollection } from '@/services/sync/LocalCollection';

/** The API's limit on the ids in one bulk request. */
const MAX_BULK_RECORD_COUNT = 20_000;

export const listOwnedRecords = memoizeByIdentity(
  (records: Tables['records']): readonly CollectionRecord[] =>
    [...records.values()].filter((record) => !record.deleted),
);

function splitIntoBatches(recordIds: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(recordIds.length / MAX_BULK_RECORD_COUNT) }, (_, index) =>
    recordIds.slice(index * MAX_BULK_RECORD_COUNT, (index + 1) * MAX_BULK_RECORD_COUNT),
  );
}

export function createRecordRepository(collection: LocalCollection, createId: () => string) {
  return {
    /** Returns the new record's id. */
    async create(fields: RecordFields, preview?: ReleasePreview): Promise<string> {
      const recordId = createId();
      await collection.enqueue({ type: 'createRecord', recordId, fields, preview });
      return recordId;
    },

    /**
     * Saves the fields that differ from `record`. A form passes the record as it was when the form
     * opened, so that it does not undo an edit that has arrived from another phone since.
     */
    async update(
      record: CollectionRecord,
      fields: Partial<RecordFields>,
      preview?: ReleasePreview,
    ): Promise<void> {
      const changes = getChangedFields<RecordFields>(record, fields);
      if (!changes) return;
      await collection.enqueue({ type: 'updateRecord', recordId: record.id, changes, preview });
    },

    async updateMany(ids: readonly string[], changes: BulkRecordChanges): Promise<void> {
      for (const recordIds of splitIntoBatches(ids)) {
        await collection.enqueue({ type: 'updateRecords', recordIds, changes });
      }
    },

    remove: (recordId: string): Promise<void> =>
      collection.enqueue({ type: 'deleteRecord', recordId }),

    async removeMany(ids: readonly string[]): Promise<void> {
      for (const recordIds of splitIntoBatches(ids)) {
        await collection.enqueue({ type: 'deleteRecords', recordIds });
      }
    },

    async addPhoto(recordId: string, photoUri: string): Promise<void> {
      const mediaId = await savePhotoFile(collection, createId(), photoUri);
      await collection.enqueue({ type: 'addRecordPhoto', recordId, mediaId });
    },

    removePhoto: (recordId: string, mediaId: string): Promise<void> =>
      collection.enqueue({ type: 'removeRecordPhoto', recordId, mediaId }),
  };
}

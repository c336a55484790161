import type { CollectionRecord, Schemas } from '@/core/types';
import {
  getUserStorage,
  type JsonStorage,
  type KeyValueStore,
  listStoredUserIds,
} from '@/db/keyValueStore';

export type RecordFields = Required<Omit<Schemas['PatchedRecordUpdateRequest'], 'edited_at'>>;
export type GearFields = Required<Omit<Schemas['PatchedGearUpdateRequest'], 'edited_at'>>;
export type BulkRecordChanges = Omit<
  Schemas['PatchedRecordBulkUpdateRequest'],
  'record_ids' | 'edited_at'
>;

/** What the server will take from the record's release. It is shown until then, and never sent. */
export type ReleasePreview = Pick<CollectionRecord, 'cover_url' | 'thumbnail_url' | 'master_id'>;

export type Operation =
  | { type: 'createRecord'; recordId: string; fields: RecordFields; preview?: ReleasePreview }
  | {
      type: 'updateRecord';
      recordId: string;
      changes: Partial<RecordFields>;
      preview?: ReleasePreview;
    }
  | { type: 'deleteRecord'; recordId: string }
  | { type: 'updateRecords'; recordIds: string[]; changes: BulkRecordChanges }
  | { type: 'deleteRecords'; recordIds: string[] }
  | { type: 'addRecordPhoto'; recordId: string; mediaId: string }
  | { type: 'removeRecordPhoto'; recordId: string; mediaId: string }
  | { type: 'createGear'; gearId: string; fields: GearFields }
  | { type: 'updateGear'; gearId: string; changes: Partial<GearFields> }
  | { type: 'deleteGear'; gearId: string }
  | { type: 'createSpin'; spinId: string; recordId: string; playedAt: string; localDate: string }
  | { type: 'deleteSpin'; spinId: string };

export interface OutboxEntry {
  sequence: number;
  operation: Operation;
  editedAt: string;
  /** A `sent` entry stays until a pull has brought the rows that it changed. */
  status: 'pending' | 'sent' | 'failed';
  serverErrorCount: number;
  /** The API's error code, for a `failed` entry. */
  errorCode?: string;
  /** The records to which the server could not apply a `sent` bulk call. */
  rejectedRecordIds?: string[];
  /** The error code of each rejected record. Once `failed`, these are the operation's records. */
  rejectionCodes?: string[];
}

/** Returns the id of the photo file that must be uploaded before `operation` is sent. */
export function getPhotoToUpload(operation: Operation): string | null {
  switch (operation.type) {
    case 'addRecordPhoto':
      return operation.mediaId;
    case 'createGear':
      return operation.fields.photo_id;
    case 'updateGear':
      return operation.changes.photo_id ?? null;
    default:
      return null;
  }
}

export function getOutboxStorage(userStorage: JsonStorage): JsonStorage {
  return userStorage.createChild('outbox');
}

/** Returns the ids of the photo files that the stored outboxes of all users need. */
export async function listPhotosToUpload(store: KeyValueStore): Promise<string[]> {
  const mediaIds: string[] = [];
  for (const userId of await listStoredUserIds(store)) {
    const entries = await getOutboxStorage(getUserStorage(store, userId)).readAll<OutboxEntry>();
    for (const { operation } of entries.values()) {
      const mediaId = getPhotoToUpload(operation);
      if (mediaId) mediaIds.push(mediaId);
    }
  }
  return mediaIds;
}

function getCreatedId(operation: Operation): string | null {
  switch (operation.type) {
    case 'createRecord':
      return operation.recordId;
    case 'createGear':
      return operation.gearId;
    case 'createSpin':
      return operation.spinId;
    case 'addRecordPhoto':
      return operation.mediaId;
    default:
      return null;
  }
}

/** Returns `entry` and the later entries that refer, directly or not, to a row that it creates. */
export function getEntryWithDependents(
  entries: readonly OutboxEntry[],
  entry: OutboxEntry,
): OutboxEntry[] {
  const group = [entry];
  const createdIds = [getCreatedId(entry.operation)];
  for (const laterEntry of entries.filter(({ sequence }) => sequence > entry.sequence)) {
    const operationValues: unknown[] = Object.values(laterEntry.operation);
    if (createdIds.some((id) => id !== null && operationValues.includes(id))) {
      group.push(laterEntry);
      createdIds.push(getCreatedId(laterEntry.operation));
    }
  }
  return group;
}

import type { CollectionRecord, Gear, Photo } from '@/core/types';
import type { Tables } from '@/db/CollectionCache';
import type { BulkRecordChanges, OutboxEntry, ReleasePreview } from '@/db/outbox';

type GetPhotoUri = (mediaId: string) => string;

const NO_RELEASE: ReleasePreview = { cover_url: null, thumbnail_url: null, master_id: null };

/** Copies a table on its first change, so that an untouched table keeps its identity. */
class TableDraft<Row extends { id: string; deleted: boolean }> {
  private copy: Map<string, Row> | null = null;

  constructor(private readonly original: ReadonlyMap<string, Row>) {}

  get table(): ReadonlyMap<string, Row> {
    return this.copy ?? this.original;
  }

  insert(row: Row): void {
    if (!this.table.has(row.id)) this.getCopy().set(row.id, row);
  }

  update(id: string, getChanges: (row: Row) => Partial<Row>): void {
    const row = this.table.get(id);
    if (row && !row.deleted) this.getCopy().set(id, { ...row, ...getChanges(row) });
  }

  remove(id: string): void {
    this.getCopy().delete(id);
  }

  private getCopy(): Map<string, Row> {
    return (this.copy ??= new Map(this.original));
  }
}

function getBulkChanges(
  record: CollectionRecord,
  { keep_existing_grades: keepsExistingGrades, ...changes }: BulkRecordChanges,
): Partial<CollectionRecord> {
  if (!keepsExistingGrades) return changes;
  return {
    ...changes,
    media_grade: record.media_grade ?? changes.media_grade ?? null,
    sleeve_grade: record.sleeve_grade ?? changes.sleeve_grade ?? null,
  };
}

/** Returns `tables` as they will be once the server has applied `entries`. */
export function applyOutbox(
  tables: Tables,
  entries: readonly OutboxEntry[],
  getPhotoUri: GetPhotoUri,
): Tables {
  const records = new TableDraft(tables.records);
  const gear = new TableDraft(tables.gear);
  const spins = new TableDraft(tables.spins);
  const getLocalPhoto = (id: string): Photo => ({
    id,
    url: getPhotoUri(id),
    thumbnail_url: getPhotoUri(id),
  });
  const getGearPhoto = (id: string | null): Gear['photo'] => (id ? getLocalPhoto(id) : null);

  for (const { operation, editedAt } of entries) {
    switch (operation.type) {
      case 'createRecord':
        records.insert({
          ...operation.fields,
          ...(operation.preview ?? NO_RELEASE),
          id: operation.recordId,
          deleted: false,
          source: operation.fields.release_id === null ? 'manual' : 'search',
          market_state: 'none',
          created_at: editedAt,
          barcodes: null,
          photos: [],
        });
        break;
      case 'updateRecord':
        records.update(operation.recordId, () => ({
          ...operation.changes,
          ...('release_id' in operation.changes && {
            ...(operation.preview ?? NO_RELEASE),
            barcodes: null,
          }),
        }));
        break;
      case 'updateRecords':
        for (const id of operation.recordIds) {
          records.update(id, (record) => getBulkChanges(record, operation.changes));
        }
        break;
      case 'deleteRecord':
        records.update(operation.recordId, () => ({ deleted: true }));
        break;
      case 'deleteRecords':
        for (const id of operation.recordIds) records.update(id, () => ({ deleted: true }));
        break;
      case 'addRecordPhoto':
        records.update(operation.recordId, ({ photos }) =>
          photos.some(({ id }) => id === operation.mediaId)
            ? {}
            : { photos: [...photos, getLocalPhoto(operation.mediaId)] },
        );
        break;
      case 'removeRecordPhoto':
        records.update(operation.recordId, ({ photos }) => ({
          photos: photos.filter(({ id }) => id !== operation.mediaId),
        }));
        break;
      case 'createGear': {
        const { photo_id: photoId, ...fields } = operation.fields;
        const photo = getGearPhoto(photoId);
        gear.insert({
          ...fields,
          photo,
          id: operation.gearId,
          deleted: false,
          created_at: editedAt,
        });
        break;
      }
      case 'updateGear': {
        const { photo_id: photoId, ...changes } = operation.changes;
        gear.update(operation.gearId, () =>
          photoId === undefined ? changes : { ...changes, photo: getGearPhoto(photoId) },
        );
        break;
      }
      case 'deleteGear':
        gear.remove(operation.gearId);
        break;
      case 'createSpin':
        spins.insert({
          id: operation.spinId,
          record_id: operation.recordId,
          played_at: operation.playedAt,
          local_date: operation.localDate,
          deleted: false,
        });
        break;
      case 'deleteSpin':
        spins.remove(operation.spinId);
        break;
    }
  }
  return { ...tables, records: records.table, gear: gear.table, spins: spins.table };
}

import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { CollectionRecord } from '@/core/types';

export type ReleaseIds = Pick<CollectionRecord, 'release_id' | 'master_id'>;

export interface Ownership {
  /** Records of the same release. */
  copies: readonly CollectionRecord[];
  /** Records of other releases that have the same master. */
  otherPressings: readonly CollectionRecord[];
}

function indexRecordsBy(idName: keyof ReleaseIds) {
  return memoizeByIdentity((records: readonly CollectionRecord[]) => {
    const recordsById = new Map<number | null, CollectionRecord[]>();
    for (const record of records) {
      const id = record[idName];
      if (id !== null) recordsById.set(id, [...(recordsById.get(id) ?? []), record]);
    }
    return recordsById;
  });
}

const getRecordsByReleaseId = indexRecordsBy('release_id');
const getRecordsByMasterId = indexRecordsBy('master_id');

/** Returns what `ownedRecords` holds of the album of `release`. A null id matches nothing. */
export function getOwnership(
  ownedRecords: readonly CollectionRecord[],
  release: ReleaseIds,
): Ownership {
  const albumRecords = getRecordsByMasterId(ownedRecords).get(release.master_id) ?? [];
  return {
    copies: getRecordsByReleaseId(ownedRecords).get(release.release_id) ?? [],
    otherPressings: albumRecords.filter((record) => record.release_id !== release.release_id),
  };
}

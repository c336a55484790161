import type { CollectionRecord } from '@/core/types';

function countOccurrences<Key>(keys: readonly (Key | null)[]): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const key of keys) {
    if (key !== null) counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

export function countCopiesByReleaseId(
  records: readonly CollectionRecord[],
): ReadonlyMap<number, number> {
  return countOccurrences(records.map((record) => record.release_id));
}

/** Returns the shelf locations in use, the fullest first. */
export function listShelfLocations(records: readonly CollectionRecord[]): string[] {
  return [...countOccurrences(records.map((record) => record.shelf_location || null))]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([location]) => location);
}

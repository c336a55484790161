import type { CollectionRecord } from '@/core/types';

/** Returns the shelf locations in use, the fullest first. */
export function listShelfLocations(records: readonly CollectionRecord[]): string[] {
  const countsByLocation = new Map<string, number>();
  for (const { shelf_location: location } of records) {
    if (location) countsByLocation.set(location, (countsByLocation.get(location) ?? 0) + 1);
  }
  return [...countsByLocation]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([location]) => location);
}

import type { CoverSource } from '@/ui/components/Cover';

/**
 * Keeps Cover from falling back to the first photo. The API's market lists and trades have no
 * photos, so a record without a cover shows its generated artwork on every market screen.
 */
export function omitPhotos<Source extends CoverSource>(source: Source): Source {
  return { ...source, photos: undefined };
}

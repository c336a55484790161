import type { CollectionRecord, Schemas } from '@/core/types';
import type { ReleasePreview } from '@/db/outbox';

export type ReleaseSummary = Schemas['ReleaseSummary'];

export type PressingFields = Omit<ReleaseSummary, keyof ReleasePreview | 'discogs_url'>;

/** Returns the fields of a record that describe `release`, and none that describe the copy. */
function getPressingFields(release: ReleaseSummary): PressingFields {
  const { release_id, artist, title, label, catno, year, country, format, variant, genres } =
    release;
  return { release_id, artist, title, label, catno, year, country, format, variant, genres };
}

export function getReleasePreview(release: ReleaseSummary): ReleasePreview {
  return {
    master_id: release.master_id,
    cover_url: release.cover_url || null,
    thumbnail_url: release.thumbnail_url || null,
  };
}

/**
 * Returns the changes that match `record` to `release`. Where `release` has no value, a manual
 * record keeps what was typed, while a corrected record loses the wrong pressing's value.
 */
export function getMatchChanges(
  record: CollectionRecord,
  release: ReleaseSummary,
): Partial<PressingFields> {
  const fields = getPressingFields(release);
  if (record.release_id !== null) {
    return {
      ...fields,
      artist: fields.artist || record.artist,
      title: fields.title || record.title,
    };
  }
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => (Array.isArray(value) ? value.length : value)),
  );
}

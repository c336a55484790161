import type { Schemas } from '@/core/types';

export function buildRelease(fields: Partial<Schemas['Release']> = {}): Schemas['Release'] {
  return {
    release_id: 1,
    master_id: 100,
    artist: 'Ada Marlowe',
    title: 'Blue Hours',
    label: 'Meridian',
    catno: 'MR 4021',
    year: 1961,
    country: 'US',
    format: 'LP, Album',
    variant: '',
    genres: ['Jazz'],
    cover_url: '',
    thumbnail_url: '',
    discogs_url: 'https://www.discogs.com/release/1',
    details_fetched_at: '2026-01-01T12:00:00Z',
    tracklist: [],
    identifiers: [],
    barcodes: [],
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/core/types';
import { buildPhoto } from '@dev/api/rows';

/** By default another collector's active listing at 20.00, with shipping of 5.00. */
export function buildListing(fields: Partial<Schemas['Listing']> = {}): Schemas['Listing'] {
  return {
    id: randomUUID(),
    seller: {
      id: '00000000-0000-4000-8000-000000000002',
      handle: 'theo_digs',
      avatar_url: null,
      seller_rating: 4.9,
      rating_count: 12,
    },
    is_own: false,
    order_id: null,
    trade_id: null,
    kind: 'both',
    state: 'active',
    price: '20.00',
    shipping_price: '5.00',
    currency: 'USD',
    country: 'NL',
    condition_notes: '',
    photos: [buildPhoto(), buildPhoto()],
    revision: 'revision-1',
    created_at: '2026-01-01T12:00:00Z',
    record_id: randomUUID(),
    release_id: null,
    artist: 'June Okafor',
    title: 'Slow Burn',
    label: '',
    catno: '',
    year: null,
    pressing_country: '',
    format: '',
    variant: '',
    genres: [],
    cover_url: null,
    thumbnail_url: null,
    media_grade: 'VG+',
    sleeve_grade: 'VG',
    valuation: null,
    ...fields,
  };
}

/** Builders of API rows with plausible defaults. */
import { randomUUID } from 'node:crypto';

import { addLocalDays } from '@/core/localDate';
import type { Account, CollectionRecord, Gear, Photo, Schemas, Spin } from '@/core/types';

const CREATED_AT = '2026-01-01T12:00:00Z';

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'mara@example.com',
    handle: 'mara_spins',
    avatar_url: null,
    bio: '',
    genres: ['Jazz', 'Rock', 'Reggae'],
    role: 'user',
    collection_public: false,
    setup_completed: true,
    suspended: false,
    created_at: CREATED_AT,
    streak_days: 0,
    last_spin_date: null,
    catalog_linked: false,
    catalog_username: null,
    catalog_needs_reconnect: false,
    catalog_available: true,
    estimates_available: true,
    currency: 'USD',
    ...fields,
  };
}

export function buildRecord(fields: Partial<CollectionRecord> = {}): CollectionRecord {
  return {
    id: randomUUID(),
    deleted: false,
    source: 'manual',
    market_state: 'none',
    created_at: CREATED_AT,
    release_id: null,
    master_id: null,
    artist: 'Ada Marlowe',
    title: 'Blue Hours',
    label: '',
    catno: '',
    year: null,
    country: '',
    format: '',
    variant: '',
    genres: [],
    media_grade: null,
    sleeve_grade: null,
    notes: '',
    shelf_location: '',
    purchase_price: null,
    cover_url: null,
    thumbnail_url: null,
    barcodes: null,
    photos: [],
    ...fields,
  };
}

export function buildPhoto(id: string = randomUUID()): Photo {
  return { id, url: `https://api.test/${id}.jpg`, thumbnail_url: `https://api.test/${id}-s.jpg` };
}

export function buildGear(fields: Partial<Gear> = {}): Gear {
  return {
    id: randomUUID(),
    deleted: false,
    created_at: CREATED_AT,
    type: 'turntable',
    brand: 'Thorens',
    model: '',
    notes: '',
    photo: null,
    ...fields,
  };
}

export function buildSpin(fields: Pick<Spin, 'record_id' | 'local_date'> & Partial<Spin>): Spin {
  return {
    id: randomUUID(),
    deleted: false,
    played_at: `${fields.local_date}T12:00:00Z`,
    ...fields,
  };
}

/** One spin on each of the `dayCount` days that end with `lastDate`. */
export function buildDailySpins(recordId: string, lastDate: string, dayCount: number): Spin[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildSpin({ record_id: recordId, local_date: addLocalDays(lastDate, -index) }),
  );
}

/** By default an estimate of 80.00 at M that falls by 10.00 a grade. */
export function buildValuation(
  fields: Pick<Schemas['ReleaseValuation'], 'release_id'> & Partial<Schemas['ReleaseValuation']>,
): Schemas['ReleaseValuation'] {
  return {
    prices: ['80.00', '70.00', '60.00', '50.00', '40.00', '30.00', '20.00', '10.00'],
    sale_counts: [0, 0, 0, 0, 0, 0, 0, 0],
    updated_at: CREATED_AT,
    ...fields,
  };
}

import type { components } from '@/services/api/schema';

/** The API's generated types, by name: `Schemas['Account']`. */
export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type CollectionRecord = Schemas['SyncedRecord'];
export type Gear = Schemas['Gear'];
export type Genre = Schemas['Genre'];
export type MediaGrade = Schemas['MediaGrade'];
export type Photo = Schemas['Media'];
export type SleeveGrade = Schemas['SleeveGrade'];
export type Spin = Schemas['Spin'];

/** A release's value at each of MEDIA_GRADES, with `prices` in integer minor units. */
export type Valuation = Omit<Schemas['ReleaseValuation'], 'prices'> & {
  prices: (number | null)[];
};
export type ValuationsByReleaseId = ReadonlyMap<number, Valuation>;

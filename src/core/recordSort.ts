import { foldText } from '@/core/foldText';
import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import { getRecordValue } from '@/core/recordValue';
import type { SpinStatistics } from '@/core/spinStatistics';
import type { CollectionRecord, ValuationsByReleaseId } from '@/core/types';

export const SORT_FIELDS = ['added', 'artist', 'title', 'value', 'spins', 'lastPlayed'] as const;
export type SortField = (typeof SORT_FIELDS)[number];
export type SortDirection = 'ascending' | 'descending';
type TextSortField = Extract<SortField, 'artist' | 'title'>;

export interface RecordSort {
  field: SortField;
  direction: SortDirection;
}

/** Only the value sort reads `valuations`, and only the two spin sorts read `spinStatistics`. */
export interface SortData {
  valuations?: ValuationsByReleaseId;
  spinStatistics?: ReadonlyMap<string, SpinStatistics>;
}

export interface IndexSection {
  letter: string;
  firstIndex: number;
}

const LEADING_ARTICLE = /^\s*the\s+/i;
/** Sorts before every character of a name, so that "Can" precedes "Can Do". */
const KEY_SEPARATOR = '\n';

function foldName(name: string): string {
  return foldText(name.replace(LEADING_ARTICLE, ''));
}

/** An artist's records are in order of release, and copies of one record are adjacent. */
export const getTextSortKeys = memoizeByIdentity(
  (record: CollectionRecord): Record<TextSortField, string> => {
    const artist = foldName(record.artist);
    const title = foldName(record.title);
    return {
      artist: [artist, record.year ?? 'unknown', title, record.id].join(KEY_SEPARATOR),
      title: [title, artist, record.id].join(KEY_SEPARATOR),
    };
  },
);

function isTextSortField(field: SortField): field is TextSortField {
  return field === 'artist' || field === 'title';
}

export function getDefaultSort(field: SortField): RecordSort {
  return { field, direction: isTextSortField(field) ? 'ascending' : 'descending' };
}

function sortByText(
  records: readonly CollectionRecord[],
  field: TextSortField,
): CollectionRecord[] {
  // Without a JIT, sorting the unique keys natively is faster than calling a comparator.
  const recordsByKey = new Map<string, CollectionRecord>();
  for (const record of records) recordsByKey.set(getTextSortKeys(record)[field], record);
  return [...recordsByKey.keys()].sort().map((key) => recordsByKey.get(key) as CollectionRecord);
}

/** Also the order of ties in the value and spin sorts. */
export const sortByArtist = memoizeByIdentity((records: readonly CollectionRecord[]) =>
  sortByText(records, 'artist'),
);

/** A stable sort. Records whose key is undefined come last in both directions. */
function sortByNumber(
  records: readonly CollectionRecord[],
  direction: SortDirection,
  getKey: (record: CollectionRecord) => number | undefined,
): CollectionRecord[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return records
    .map((record) => ({ record, key: sign * (getKey(record) ?? sign * Number.MAX_SAFE_INTEGER) }))
    .sort((first, second) => first.key - second.key)
    .map(({ record }) => record);
}

/** Ties in value and in spins are in artist order. A record never played is the longest unplayed. */
export function sortRecords(
  records: readonly CollectionRecord[],
  { field, direction }: RecordSort,
  { valuations = new Map(), spinStatistics = new Map() }: SortData = {},
): readonly CollectionRecord[] {
  switch (field) {
    case 'artist':
    case 'title': {
      const sorted = field === 'artist' ? sortByArtist(records) : sortByText(records, field);
      return direction === 'ascending' ? sorted : [...sorted].reverse();
    }
    case 'added':
      return sortByNumber(records, direction, (record) => Date.parse(record.created_at));
    case 'value':
      return sortByNumber(
        sortByArtist(records),
        direction,
        (record) => getRecordValue(record, valuations)?.amount,
      );
    case 'spins':
      return sortByNumber(
        sortByArtist(records),
        direction,
        ({ id }) => spinStatistics.get(id)?.spinCount ?? 0,
      );
    case 'lastPlayed':
      return sortByNumber(sortByArtist(records), direction, ({ id }) => {
        const lastSpin = spinStatistics.get(id)?.lastSpin;
        return lastSpin ? Date.parse(lastSpin.played_at) : 0;
      });
  }
}

/** Digits and symbols are under "#", and every script other than Latin is under "…". */
function getIndexLetter(sortKey: string): string {
  const character = sortKey.charAt(0);
  if (character < 'a') return '#';
  return character <= 'z' ? character.toUpperCase() : '…';
}

/** Returns where each letter starts in `sortedRecords`, or nothing unless `field` is text. */
export function getIndexSections(
  sortedRecords: readonly CollectionRecord[],
  field: SortField,
): IndexSection[] {
  if (!isTextSortField(field)) return [];
  const sections: IndexSection[] = [];
  let previousLetter = '';
  sortedRecords.forEach((record, index) => {
    const letter = getIndexLetter(getTextSortKeys(record)[field]);
    if (letter !== previousLetter) sections.push({ letter, firstIndex: index });
    previousLetter = letter;
  });
  return sections;
}

import { GENRES } from '@/core/genres';
import { MEDIA_GRADES } from '@/core/grades';
import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { CollectionRecord } from '@/core/types';

export const FACETS = ['genre', 'decade', 'grade', 'format'] as const;
export type Facet = (typeof FACETS)[number];

/** The chosen options of each facet. */
export type RecordFilter = Record<Facet, readonly string[]>;

export const EMPTY_FILTER: RecordFilter = { genre: [], decade: [], grade: [], format: [] };

/** The option of the grade facet that selects records without a media grade. */
export const UNGRADED = 'ungraded';

const FORMAT_PATTERNS = Object.entries({
  LP: /(^|[^a-z]|\dx)lps?\b/i,
  '12"': /(^|\D)12\s?("|”|″|-?inch)/i,
  '10"': /(^|\D)10\s?("|”|″|-?inch)/i,
  '7"': /(^|\D)7\s?("|”|″|-?inch)/i,
  EP: /\bep\b/i,
  'Box Set': /\bbox\b/i,
});

const getFormats = memoizeByIdentity(({ format }: CollectionRecord) =>
  FORMAT_PATTERNS.filter(([, pattern]) => pattern.test(format)).map(([name]) => name),
);

const OPTION_GETTERS: Record<Facet, (record: CollectionRecord) => readonly string[]> = {
  genre: ({ genres }) => genres,
  decade: ({ year }) => (year === null ? [] : [String(year - (year % 10))]),
  grade: ({ media_grade: grade }) => [grade ?? UNGRADED],
  format: getFormats,
};

const OPTION_ORDERS: Partial<Record<Facet, readonly string[]>> = {
  genre: GENRES,
  grade: [...MEDIA_GRADES, UNGRADED],
  format: FORMAT_PATTERNS.map(([name]) => name),
};

/** Returns the `records` that have at least one chosen option in every facet with a choice. */
export function filterRecords(
  records: readonly CollectionRecord[],
  filter: RecordFilter,
): readonly CollectionRecord[] {
  return FACETS.reduce((remainingRecords, facet) => {
    const chosenOptions = filter[facet];
    if (chosenOptions.length === 0) return remainingRecords;
    const isChosen = (option: string) => chosenOptions.includes(option);
    return remainingRecords.filter((record) => OPTION_GETTERS[facet](record).some(isChosen));
  }, records);
}

/** Returns the options of `facet` that occur in `records`, in display order. */
export function listFacetOptions(records: readonly CollectionRecord[], facet: Facet): string[] {
  const options = new Set(records.flatMap(OPTION_GETTERS[facet]));
  return OPTION_ORDERS[facet]?.filter((option) => options.has(option)) ?? [...options].sort();
}

export function listChosenOptions(filter: RecordFilter): { facet: Facet; option: string }[] {
  return FACETS.flatMap((facet) => filter[facet].map((option) => ({ facet, option })));
}

export function toggleFilterOption(
  filter: RecordFilter,
  facet: Facet,
  option: string,
): RecordFilter {
  const options = filter[facet];
  return {
    ...filter,
    [facet]: options.includes(option)
      ? options.filter((other) => other !== option)
      : [...options, option],
  };
}

import { foldText } from '@/core/foldText';
import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { CollectionRecord } from '@/core/types';

interface SearchEntry {
  record: CollectionRecord;
  /** The folded fields, one to a line. */
  text: string;
  /** `text` without its spaces. */
  compactText: string;
}

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

export const getSearchEntry = memoizeByIdentity((record: CollectionRecord): SearchEntry => {
  const { artist, title, label, catno, variant, notes } = record;
  const text = [artist, title, label, catno, variant, notes].map(foldText).join('\n');
  return { record, text, compactText: removeSpaces(text) };
});

const getSearchEntries = memoizeByIdentity((records: readonly CollectionRecord[]) =>
  records.map(getSearchEntry),
);

/**
 * A term matches inside one word, or across words from the start of one: "acdc" finds "AC/DC", and
 * "eno" does not find "Blue Note".
 */
function filterByTerm(entries: readonly SearchEntry[], term: string): SearchEntry[] {
  const acrossWords = new RegExp(`(?:^|\\s)${[...term].join(' ?')}`);
  return entries.filter(
    ({ text, compactText }) =>
      compactText.includes(term) && (text.includes(term) || acrossWords.test(text)),
  );
}

/** Returns the `records` that match every word of `query`, in their original order. */
export function searchRecords(
  records: readonly CollectionRecord[],
  query: string,
): readonly CollectionRecord[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return records;

  const terms = trimmedQuery.split(/\s+/).map(foldText).map(removeSpaces).filter(Boolean);
  if (terms.length === 0) {
    // Some names, such as "!!!", are nothing but punctuation.
    return records.filter(
      ({ artist, title }) => artist.includes(trimmedQuery) || title.includes(trimmedQuery),
    );
  }
  // The longest term usually leaves the fewest entries for the others.
  terms.sort((first, second) => second.length - first.length);
  return terms.reduce(filterByTerm, getSearchEntries(records)).map(({ record }) => record);
}

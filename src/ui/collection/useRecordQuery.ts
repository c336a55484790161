import { useEffect, useMemo, useState } from 'react';

import { EMPTY_FILTER, filterRecords, listChosenOptions } from '@/core/recordFilter';
import { getSearchEntry, searchRecords } from '@/core/recordSearch';
import { getDefaultSort, getTextSortKeys, sortByArtist, sortRecords } from '@/core/recordSort';
import { getSpinStatisticsByRecordId } from '@/core/spinStatistics';
import type { CollectionRecord } from '@/core/types';
import { useCollection, useOwnedRecords } from '@/hooks/useCollection';
import { usePreference } from '@/hooks/usePreference';
import { listSpins } from '@/repositories/spins';

export type RecordQuery = ReturnType<typeof useRecordQuery>;

const DEFAULT_SORT = getDefaultSort('added');
/** About one frame of work. */
const KEY_BATCH_SIZE = 500;

/** Builds the search and sort keys after rendering, so that the first search or sort has them. */
function usePrecomputedKeys(records: readonly CollectionRecord[]): void {
  useEffect(() => {
    function buildBatch(startIndex: number): void {
      const endIndex = startIndex + KEY_BATCH_SIZE;
      for (const record of records.slice(startIndex, endIndex)) {
        getSearchEntry(record);
        getTextSortKeys(record);
      }
      timer = setTimeout(() =>
        endIndex < records.length ? buildBatch(endIndex) : sortByArtist(records),
      );
    }
    let timer = setTimeout(() => buildBatch(0));
    return () => clearTimeout(timer);
  }, [records]);
}

/** The sort, filter and search text of the collection, and the records that they select. */
export function useRecordQuery() {
  const ownedRecords = useOwnedRecords();
  const [sort, setSort] = usePreference('collectionSort', DEFAULT_SORT);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [searchText, setSearchText] = useState('');
  usePrecomputedKeys(ownedRecords);

  // Subscribing only to what the sort reads keeps a new price or spin from sorting again.
  const valuations = useCollection((state) =>
    sort.field === 'value' ? state.valuations : undefined,
  );
  const spinStatistics = useCollection((state) =>
    sort.field === 'spins' || sort.field === 'lastPlayed'
      ? getSpinStatisticsByRecordId(listSpins(state.spins))
      : undefined,
  );

  const sortedRecords = useMemo(
    () => sortRecords(ownedRecords, sort, { valuations, spinStatistics }),
    [ownedRecords, sort, spinStatistics, valuations],
  );
  const filteredRecords = useMemo(
    () => filterRecords(sortedRecords, filter),
    [filter, sortedRecords],
  );
  const results = useMemo(
    () => searchRecords(filteredRecords, searchText),
    [filteredRecords, searchText],
  );

  return {
    ownedRecords,
    results,
    spinStatistics,
    sort,
    setSort,
    filter,
    setFilter,
    hasFilter: listChosenOptions(filter).length > 0,
    searchText,
    setSearchText,
    hasSearchText: searchText.trim() !== '',
  };
}

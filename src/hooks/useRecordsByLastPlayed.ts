import { useMemo } from 'react';

import { searchRecords } from '@/core/recordSearch';
import { getDefaultSort, sortRecords } from '@/core/recordSort';
import { getSpinStatisticsByRecordId } from '@/core/spinStatistics';
import type { CollectionRecord } from '@/core/types';
import { useOwnedRecords, useSpins } from '@/hooks/useCollection';

/** Returns the owned records that match `query`, most recently played first. */
export function useRecordsByLastPlayed(query: string): readonly CollectionRecord[] {
  const records = useOwnedRecords();
  const spinStatistics = getSpinStatisticsByRecordId(useSpins());
  const sortedRecords = useMemo(
    () => sortRecords(records, getDefaultSort('lastPlayed'), { spinStatistics }),
    [records, spinStatistics],
  );
  return useMemo(() => searchRecords(sortedRecords, query), [query, sortedRecords]);
}

import type { LocalDate } from '@/core/localDate';
import { getTopRecordId, groupSpinsByDate } from '@/core/spinsByDate';
import type { CollectionRecord } from '@/core/types';
import { useCollection } from '@/hooks/useCollection';
import { listSpins } from '@/repositories/spins';

/** Returns the record whose cover stands for `date`. It may since have been deleted. */
export function useDayRecord(date: LocalDate): CollectionRecord | undefined {
  return useCollection(({ records, spins }) => {
    const recordId = getTopRecordId(groupSpinsByDate(listSpins(spins)), date);
    return recordId === undefined ? undefined : records.get(recordId);
  });
}

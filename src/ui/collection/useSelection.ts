import { useCallback, useMemo, useState } from 'react';

import type { CollectionRecord } from '@/core/types';
import { playHaptic } from '@/ui/haptics';

export type Selection = ReturnType<typeof useSelection>;

/** Multi-select. A record stays selected while a search or filter hides it. */
export function useSelection(
  ownedRecords: readonly CollectionRecord[],
  results: readonly CollectionRecord[],
) {
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggle = useCallback((recordId: string) => {
    playHaptic('selection');
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(recordId)) ids.add(recordId);
      return ids;
    });
  }, []);
  const stop = useCallback(() => setSelectedIds(null), []);

  const records = useMemo(
    () => (selectedIds ? ownedRecords.filter(({ id }) => selectedIds.has(id)) : []),
    [ownedRecords, selectedIds],
  );

  return {
    isActive: selectedIds !== null,
    selectedIds,
    records,
    areAllResultsSelected: results.length > 0 && results.every(({ id }) => selectedIds?.has(id)),
    toggle,
    stop,
    /** Enters selection mode, or stays in it, with nothing selected. */
    reset: () => setSelectedIds(new Set()),
    selectResults: () => setSelectedIds(new Set([...records, ...results].map(({ id }) => id))),
  };
}

import { useEffect } from 'react';

import { useRequestSync } from '@/hooks/useSync';

/** Syncs the collection, whose records a new `state` of an order or trade may reserve or move. */
export function useSyncOnStateChange(state: string | undefined): void {
  const requestSync = useRequestSync();
  useEffect(() => {
    if (state) void requestSync();
  }, [requestSync, state]);
}

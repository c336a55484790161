import type { PropsWithChildren, ReactNode } from 'react';

import { useCollection } from '@/hooks/useCollection';
import { useRequestSync, useSyncError } from '@/hooks/useSync';
import { ErrorState } from '@/ui/components/ErrorState';

/** Renders `children` once the first sync has ended, and until then `skeleton` or the failure. */
export function FirstSyncGate({ skeleton, children }: PropsWithChildren<{ skeleton: ReactNode }>) {
  const hasSynced = useCollection((state) => state.hasSynced);
  const syncError = useSyncError();
  const requestSync = useRequestSync();
  if (hasSynced) return children;
  return syncError ? <ErrorState error={syncError} onRetry={requestSync} /> : skeleton;
}

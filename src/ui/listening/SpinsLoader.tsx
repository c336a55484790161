import type { PropsWithChildren, ReactNode } from 'react';

import { useCollection } from '@/hooks/useCollection';
import { useRequestSync, useSyncError } from '@/hooks/useSync';
import { ErrorState } from '@/ui/components/ErrorState';
import { ScrollScreen } from '@/ui/components/Screen';

/** Renders `children` once the first sync is complete, since a partial history misleads. */
export function SpinsLoader({ skeleton, children }: PropsWithChildren<{ skeleton: ReactNode }>) {
  const hasSynced = useCollection((state) => state.hasSynced);
  const syncError = useSyncError();
  const requestSync = useRequestSync();
  if (hasSynced) return children;
  return (
    <ScrollScreen>
      {syncError ? <ErrorState error={syncError} onRetry={() => void requestSync()} /> : skeleton}
    </ScrollScreen>
  );
}

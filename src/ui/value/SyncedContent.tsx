import type { PropsWithChildren, ReactNode } from 'react';

import { useCollection } from '@/hooks/useCollection';
import { useRequestSync, useSyncError } from '@/hooks/useSync';
import { ErrorState } from '@/ui/components/ErrorState';
import { ScrollScreen } from '@/ui/components/Screen';

/** Shows a screen, `children`, once the collection has loaded, and `skeleton` or the error before. */
export function SyncedContent({ skeleton, children }: PropsWithChildren<{ skeleton: ReactNode }>) {
  const hasSynced = useCollection((state) => state.hasSynced);
  const error = useSyncError();
  const requestSync = useRequestSync();
  if (hasSynced) return children;
  return (
    <ScrollScreen>
      {error ? <ErrorState error={error} onRetry={requestSync} /> : skeleton}
    </ScrollScreen>
  );
}

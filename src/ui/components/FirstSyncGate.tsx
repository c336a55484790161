import type { PropsWithChildren, ReactNode } from 'react';

import { useCollection } from '@/hooks/useCollection';
import { useRequestSync, useSyncError } from '@/hooks/useSync';
import { ErrorState } from '@/ui/components/ErrorState';
import { ScrollScreen } from '@/ui/components/Screen';

interface FirstSyncGateProps {
  skeleton: ReactNode;
  /** Whether `children` are a whole screen, so that what replaces them needs a screen's frame. */
  isScreen?: boolean;
}

/** Renders `children` once the first sync has ended, and until then `skeleton` or the failure. */
export function FirstSyncGate({
  skeleton,
  isScreen,
  children,
}: PropsWithChildren<FirstSyncGateProps>) {
  const hasSynced = useCollection((state) => state.hasSynced);
  const syncError = useSyncError();
  const requestSync = useRequestSync();
  if (hasSynced) return children;
  const fallback = syncError ? <ErrorState error={syncError} onRetry={requestSync} /> : skeleton;
  return isScreen ? <ScrollScreen>{fallback}</ScrollScreen> : fallback;
}

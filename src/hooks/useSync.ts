import { useStore } from 'zustand';

import { useUserData } from '@/providers/UserProvider';

/** Returns the function that syncs now. Its promise resolves when the sync ends, failed or not. */
export function useRequestSync(): () => Promise<void> {
  return useUserData().scheduler.requestSync;
}

/** Returns why the last sync failed, or null if it succeeded. */
export function useSyncError(): unknown {
  return useStore(useUserData().scheduler.store, ({ error }) => error);
}

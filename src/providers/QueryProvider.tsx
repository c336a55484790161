import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/providers/SessionProvider';

function createQueryClient(): QueryClient {
  // Requests always go out and fail visibly, instead of pausing while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Caches one user's server data, and fetches it again on reconnection and in the foreground. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { connection } = useSession();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    const unsubscribe = connection.subscribeToReconnection(() => {
      void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [connection, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

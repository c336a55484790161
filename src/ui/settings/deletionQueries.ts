import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getUserStorage } from '@/db/keyValueStore';
import { useSignOut } from '@/hooks/useSignOut';
import { useServices } from '@/providers/ServicesProvider';
import { useApi } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { unwrap } from '@/services/api/client';

const BLOCKERS_KEY = ['account', 'deletion-blockers'];

export function useDeletionBlockers() {
  const api = useApi();
  return useQuery({
    queryKey: BLOCKERS_KEY,
    queryFn: async () => (await unwrap(api.GET('/account/deletion-blockers'))).blockers,
    staleTime: 0,
  });
}

/** Deletes the account on the server, then everything that the phone holds of it. */
export function useDeleteAccount() {
  const api = useApi();
  const account = useAccount();
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const signOut = useSignOut();
  return useMutation({
    async mutationFn() {
      await unwrap(api.DELETE('/account'));
      await signOut();
      // A concurrent 401 may have ended the session first, and signOut then knows no user.
      await getUserStorage(keyValueStore, account.id).clear();
    },
    onError: () => queryClient.invalidateQueries({ queryKey: BLOCKERS_KEY }),
  });
}

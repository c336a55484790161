import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi, useSession } from '@/providers/SessionProvider';
import { useUserData } from '@/providers/UserProvider';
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
  const session = useSession();
  const { collection } = useUserData();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await unwrap(session.api.DELETE('/account'));
      await collection.close();
      await session.forgetDeletedAccount();
    },
    onError: () => queryClient.invalidateQueries({ queryKey: BLOCKERS_KEY }),
  });
}

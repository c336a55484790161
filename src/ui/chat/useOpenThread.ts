import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { showErrorToast } from '@/ui/toast';

interface ThreadParties {
  listingId: string;
  counterpartyId: string;
}

/** Returns a function that shows the thread with one user about one listing. */
export function useOpenThread(): (parties: ThreadParties) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const threadCreation = useMutation({
    mutationFn: ({ listingId, counterpartyId }: ThreadParties) =>
      unwrap(
        api.POST('/threads', { body: { listing_id: listingId, counterparty_id: counterpartyId } }),
      ),
    onSuccess: (thread) => {
      queryClient.setQueryData(['threads', thread.id], thread);
      router.push(`/messages/${thread.id}`);
    },
    onError: showErrorToast,
  });
  return (parties) => {
    if (!threadCreation.isPending) threadCreation.mutate(parties);
  };
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Schemas } from '@/core/types';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { playHaptic } from '@/ui/haptics';

type DealResource = 'orders' | 'trades';

const POLL_INTERVAL_MS = 20_000;

/** Returns false once `deal` is closed and no refund is pending. */
export function getPollInterval(deal: Schemas['Order'] | Schemas['Trade'] | undefined) {
  const isFinal = deal?.group === 'closed' && deal.payment_status !== 'refund_pending';
  return !isFinal && POLL_INTERVAL_MS;
}

/** Returns the options of a query that the other party can change, which runs while it is visible. */
export function usePollingOptions() {
  return { enabled: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}

/** Loads the number of the user's orders or trades that wait for the user. */
export function useActionCount(resource: DealResource) {
  const api = useApi();
  return useQuery({
    queryKey: [resource, 'action-count'],
    queryFn: async () => (await unwrap(api.GET(`/${resource}/action-count`))).count,
    staleTime: 0,
    ...usePollingOptions(),
  });
}

/** Sends a write that returns its order or trade, and caches the result under `resource`. */
export function useDealMutation<Deal extends { id: string }, Input = void>(
  resource: DealResource,
  mutationFn: (input: Input) => Promise<Deal>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(deal) {
      playHaptic('success');
      queryClient.setQueryData([resource, deal.id], deal);
    },
    // A refusal usually means that the cached deal or listing is out of date.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: [resource] });
      void queryClient.invalidateQueries({ queryKey: ['listings'] });
    },
  });
}

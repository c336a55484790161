import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Photo, Schemas } from '@/core/types';
import { usePollingOptions } from '@/hooks/usePollingOptions';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { playHaptic } from '@/ui/haptics';

type DealResource = 'orders' | 'trades';

/** Loads an order or a trade, and polls it until it is closed and no refund is pending. */
export function useDealQuery<Deal extends Schemas['Order'] | Schemas['Trade']>(
  resource: DealResource,
  dealId: string,
  queryFn: () => Promise<Deal>,
) {
  const { enabled, refetchInterval } = usePollingOptions();
  return useQuery({
    queryKey: [resource, dealId],
    queryFn,
    staleTime: 0,
    enabled,
    refetchInterval({ state: { data: deal } }) {
      const isFinal = deal?.group === 'closed' && deal.payment_status !== 'refund_pending';
      return !isFinal && refetchInterval;
    },
  });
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

/** PhotoRow fills this query for the viewer, which shows photos of orders, trades and disputes. */
export function getPhotoGroupOptions(photoId: string) {
  return queryOptions<readonly Photo[]>({ queryKey: ['photoGroups', photoId], queryFn: skipToken });
}

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { playHaptic } from '@/ui/haptics';

/** Sends a write that returns its order or trade, and caches the result under `resource`. */
export function useDealMutation<Deal extends { id: string }, Input = void>(
  resource: 'orders' | 'trades',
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

import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { i18n } from '@/i18n';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { playHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

export function useOpenDisputes() {
  const api = useApi();
  return usePagedQuery(['moderation', 'disputes'], (cursor) =>
    unwrap(api.GET('/moderation/disputes', { params: { query: { cursor } } })),
  );
}

export function useDuePayouts() {
  const api = useApi();
  return usePagedQuery(['moderation', 'payouts'], (cursor) =>
    unwrap(api.GET('/moderation/payouts', { params: { query: { cursor } } })),
  );
}

function useQueueMutation<Input>(mutationFn: (input: Input) => Promise<unknown>, message: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      playHaptic('success');
      showToast({ message });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['moderation'] }),
  });
}

export function useSettleDispute(disputeId: string) {
  const api = useApi();
  const params = { path: { dispute_id: disputeId } };
  return useQueueMutation(
    (body: Schemas['SettlementRequest']) =>
      unwrap(api.POST('/moderation/disputes/{dispute_id}/settle', { params, body })),
    i18n.t('orders.disputeQueue.settled'),
  );
}

export function useRecordTransfer(payoutId: string) {
  const api = useApi();
  const params = { path: { payout_id: payoutId } };
  return useQueueMutation((reference: string) => {
    const body = { transfer_reference: reference };
    return unwrap(api.POST('/moderation/payouts/{payout_id}/transfer', { params, body }));
  }, i18n.t('orders.payoutQueue.recorded'));
}

import { useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePollingOptions } from '@/hooks/usePollingOptions';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { useDealMutation, useDealQuery } from '@/ui/deals/queries';
import { usePayment } from '@/ui/deals/usePayment';
import { useRequestId } from '@/ui/deals/useRequestId';

/** The actions that need only the user's confirmation. */
export type ConfirmedAction = 'accept' | 'decline' | 'withdraw' | 'cancel' | 'confirm_received';

const toTradeParams = (tradeId: string) => ({ params: { path: { trade_id: tradeId } } });

export function useTrades() {
  const api = useApi();
  return usePagedQuery(
    ['trades', 'list'],
    (cursor) => unwrap(api.GET('/trades', { params: { query: { cursor } } })),
    usePollingOptions(),
  );
}

export function useTrade(tradeId: string) {
  const api = useApi();
  return useDealQuery('trades', tradeId, () =>
    unwrap(api.GET('/trades/{trade_id}', toTradeParams(tradeId))),
  );
}

export function useProposeTrade() {
  const api = useApi();
  const getRequestId = useRequestId();
  return useDealMutation('trades', (body: Omit<Schemas['TradeCreateRequest'], 'id'>) =>
    unwrap(api.POST('/trades', { body: { ...body, id: getRequestId(body) } })),
  );
}

export function useCounterTrade(tradeId: string) {
  const api = useApi();
  const getRequestId = useRequestId();
  return useDealMutation('trades', (body: Omit<Schemas['TradeCounterRequest'], 'id'>) =>
    unwrap(
      api.POST('/trades/{trade_id}/counter', {
        ...toTradeParams(tradeId),
        body: { ...body, id: getRequestId(body) },
      }),
    ),
  );
}

/** `version` is that of the terms which the user saw when they were asked to confirm. */
export function useConfirmedAction(tradeId: string) {
  const api = useApi();
  const params = toTradeParams(tradeId);
  return useDealMutation(
    'trades',
    ({ action, version }: { action: ConfirmedAction; version: number }) => {
      if (action === 'accept') {
        return unwrap(api.POST('/trades/{trade_id}/accept', { ...params, body: { version } }));
      }
      const segment = action === 'confirm_received' ? 'receive' : action;
      return unwrap(api.POST(`/trades/{trade_id}/${segment}`, params));
    },
  );
}

export function useSetTradeAddress(tradeId: string) {
  const api = useApi();
  return useDealMutation('trades', (body: Schemas['AddressRequest']) =>
    unwrap(api.PUT('/trades/{trade_id}/address', { ...toTradeParams(tradeId), body })),
  );
}

export function useShipTrade(tradeId: string) {
  const api = useApi();
  return useDealMutation('trades', (tracking: string) =>
    unwrap(api.POST('/trades/{trade_id}/ship', { ...toTradeParams(tradeId), body: { tracking } })),
  );
}

export function useDisputeTrade(tradeId: string) {
  const api = useApi();
  return useDealMutation('trades', (body: Schemas['DisputeCreateRequest']) =>
    unwrap(api.POST('/trades/{trade_id}/dispute', { ...toTradeParams(tradeId), body })),
  );
}

export function useTopUpPayment() {
  const api = useApi();
  const queryClient = useQueryClient();
  return usePayment({
    kind: 'trade',
    startCheckout: (tradeId, returnUrl) =>
      unwrap(
        api.POST('/trades/{trade_id}/payment', {
          ...toTradeParams(tradeId),
          body: { return_url: returnUrl },
        }),
      ),
    refresh: (tradeId) =>
      unwrap(api.POST('/trades/{trade_id}/payment/refresh', toTradeParams(tradeId))).finally(() =>
        queryClient.invalidateQueries({ queryKey: ['trades'] }),
      ),
  });
}

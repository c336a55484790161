import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePollingOptions } from '@/hooks/usePollingOptions';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { useDealMutation, useDealQuery } from '@/ui/deals/queries';
import { usePayment } from '@/ui/deals/usePayment';
import { useRequestId } from '@/ui/deals/useRequestId';

const toOrderParams = (orderId: string) => ({ params: { path: { order_id: orderId } } });

/** Returns false only once the server has said that it has no payment provider. */
export function useIsPaymentAvailable(): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['payments', 'availability'],
    queryFn: () => unwrap(api.GET('/payments/availability')),
  });
  return data?.is_available ?? true;
}

export function useOrders() {
  const api = useApi();
  return usePagedQuery(
    ['orders', 'list'],
    (cursor) => unwrap(api.GET('/orders', { params: { query: { cursor } } })),
    usePollingOptions(),
  );
}

/** Loads an order. While a payment is open, it also has the server ask the provider. */
export function useOrder(orderId: string) {
  const api = useApi();
  return useDealQuery('orders', orderId, async () => {
    const params = toOrderParams(orderId);
    const order = await unwrap(api.GET('/orders/{order_id}', params));
    if (order.payment_status !== 'unpaid' || !order.payment_ref) return order;
    // The server keeps asking a provider that does not answer now.
    return unwrap(api.POST('/orders/{order_id}/payment/refresh', params)).catch(() => order);
  });
}

export function useCreateOrder() {
  const api = useApi();
  const getRequestId = useRequestId();
  return useDealMutation('orders', (body: Omit<Schemas['OrderCreateRequest'], 'id'>) =>
    unwrap(api.POST('/orders', { body: { ...body, id: getRequestId(body) } })),
  );
}

export function useOrderPayment() {
  const api = useApi();
  const queryClient = useQueryClient();
  return usePayment({
    kind: 'order',
    startCheckout: (orderId, returnUrl) =>
      unwrap(
        api.POST('/orders/{order_id}/payment', {
          ...toOrderParams(orderId),
          body: { return_url: returnUrl },
        }),
      ),
    refresh: () => queryClient.invalidateQueries({ queryKey: ['orders'] }),
  });
}

export function useCancelOrder(orderId: string) {
  const api = useApi();
  return useDealMutation('orders', () =>
    unwrap(api.POST('/orders/{order_id}/cancel', toOrderParams(orderId))),
  );
}

export function useShipOrder(orderId: string) {
  const api = useApi();
  return useDealMutation('orders', (tracking: string) =>
    unwrap(api.POST('/orders/{order_id}/ship', { ...toOrderParams(orderId), body: { tracking } })),
  );
}

export function useConfirmReceived(orderId: string) {
  const api = useApi();
  return useDealMutation('orders', () =>
    unwrap(api.POST('/orders/{order_id}/receive', toOrderParams(orderId))),
  );
}

export function useDisputeOrder(orderId: string) {
  const api = useApi();
  return useDealMutation('orders', (body: Schemas['DisputeCreateRequest']) =>
    unwrap(api.POST('/orders/{order_id}/dispute', { ...toOrderParams(orderId), body })),
  );
}

import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { type ActionHandler, ActionRow } from '@/ui/orders/ActionRow';
import { formatAmount, getCounterparty, getHandleText } from '@/ui/orders/orderText';
import {
  useCancelOrder,
  useConfirmReceived,
  useOrderPayment,
  useShipOrder,
} from '@/ui/orders/queries';
import { RatingSheet } from '@/ui/orders/RatingSheet';
import { TrackingSheet } from '@/ui/orders/TrackingSheet';
import { showErrorToast } from '@/ui/toast';

type OrderAction = Schemas['OrderAction'];

const SECONDARY_ACTIONS: OrderAction[] = ['cancel', 'dispute'];
const PRIMARY_ACTIONS: OrderAction[] = ['pay', 'ship', 'confirm_received', 'rate'];

/** A button for each action that the server allows now, with the sheets that they open. */
export function OrderActions({ order }: { order: Schemas['Order'] }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<'tracking' | 'rating' | null>(null);
  const payment = useOrderPayment(order.id);
  const cancellation = useCancelOrder(order.id);
  const shipment = useShipOrder(order.id);
  const receipt = useConfirmReceived(order.id);
  const handle = getHandleText(getCounterparty(order));
  const closeSheet = () => setOpenSheet(null);

  async function cancelOrder() {
    const amount = formatAmount(order.total, order.currency);
    const isConfirmed = await confirm({
      title: t('orders.cancel.title'),
      message: t(`orders.cancel.${order.paid_at ? 'paidMessage' : 'unpaidMessage'}`, { amount }),
      confirmLabel: t('orders.actions.cancel'),
      cancelLabel: t('orders.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate(undefined, { onError: showErrorToast });
  }

  async function confirmReceived() {
    const isConfirmed = await confirm({
      title: t('orders.receive.title'),
      message: t('orders.receive.message'),
      confirmLabel: t('orders.receive.confirm'),
      cancelLabel: t('orders.receive.cancel'),
    });
    if (isConfirmed) receipt.mutate(undefined, { onError: showErrorToast });
  }

  const handlers: Record<OrderAction, ActionHandler> = {
    pay: { onPress: payment.mutate, isBusy: payment.isPending },
    cancel: { onPress: cancelOrder, isBusy: cancellation.isPending },
    ship: { onPress: () => setOpenSheet('tracking') },
    confirm_received: { onPress: confirmReceived, isBusy: receipt.isPending },
    dispute: { onPress: () => router.push(`/order/${order.id}/dispute`) },
    rate: { onPress: () => setOpenSheet('rating') },
  };
  const actions = [...SECONDARY_ACTIONS, ...PRIMARY_ACTIONS].filter((action) =>
    order.actions.includes(action),
  );

  return (
    <>
      <ActionRow
        actions={actions.map((action) => ({
          label: t(`orders.actions.${action}`, { handle }),
          variant: PRIMARY_ACTIONS.includes(action) ? 'primary' : 'secondary',
          ...handlers[action],
        }))}
      />
      <TrackingSheet
        isOpen={openSheet === 'tracking'}
        onClose={closeSheet}
        onSubmit={shipment.mutateAsync}
      />
      <RatingSheet
        subject={{ order_id: order.id }}
        handle={handle}
        isOpen={openSheet === 'rating'}
        onClose={closeSheet}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { DealActions } from '@/ui/deals/DealActions';
import { formatAmount } from '@/ui/deals/dealText';
import { useIsPaying } from '@/ui/deals/usePayment';
import { getCounterparty } from '@/ui/orders/orderText';
import {
  useCancelOrder,
  useConfirmReceived,
  useOrderPayment,
  useShipOrder,
} from '@/ui/orders/queries';
import { showErrorToast } from '@/ui/toast';

type OrderAction = Schemas['OrderAction'];

const SECONDARY_ACTIONS: OrderAction[] = ['cancel', 'dispute'];
const PRIMARY_ACTIONS: OrderAction[] = ['pay', 'ship', 'confirm_received', 'rate'];

/** A button for each action that the server allows now. */
export function OrderActions({ order }: { order: Schemas['Order'] }) {
  const { t } = useTranslation();
  const startPayment = useOrderPayment();
  const isPaying = useIsPaying(order.id);
  const cancellation = useCancelOrder(order.id);
  const shipment = useShipOrder(order.id);
  const receipt = useConfirmReceived(order.id);
  const amount = formatAmount(order.total, order.currency);
  const isAllowed = (action: OrderAction) => order.actions.includes(action);

  return (
    <DealActions
      kind="order"
      dealId={order.id}
      counterparty={getCounterparty(order)}
      secondaryActions={SECONDARY_ACTIONS.filter(isAllowed)}
      primaryAction={PRIMARY_ACTIONS.find(isAllowed)}
      getLabel={(action) => t(`orders.actions.${action}`)}
      onShip={shipment.mutateAsync}
      handlers={{
        pay: { onPress: () => startPayment(order.id), isBusy: isPaying },
        cancel: {
          onPress: () => cancellation.mutate(undefined, { onError: showErrorToast }),
          isBusy: cancellation.isPending,
          confirmation: {
            title: t('orders.cancel.title'),
            message: t(`orders.cancel.${order.paid_at ? 'paidMessage' : 'unpaidMessage'}`, {
              amount,
            }),
            confirmLabel: t('orders.actions.cancel'),
            cancelLabel: t('orders.cancel.keep'),
            isDestructive: true,
          },
        },
        confirm_received: {
          onPress: () => receipt.mutate(undefined, { onError: showErrorToast }),
          isBusy: receipt.isPending,
          confirmation: {
            title: t('orders.receive.title'),
            message: t('orders.receive.message'),
            confirmLabel: t('orders.receive.confirm'),
            cancelLabel: t('orders.receive.cancel'),
          },
        },
      }}
    />
  );
}

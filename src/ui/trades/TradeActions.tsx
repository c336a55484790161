import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { type ActionHandler, DealActions } from '@/ui/deals/DealActions';
import { formatAmount } from '@/ui/deals/dealText';
import { useIsPaying } from '@/ui/deals/usePayment';
import { showErrorToast } from '@/ui/toast';
import {
  type ConfirmedAction,
  useConfirmedAction,
  useShipTrade,
  useTopUpPayment,
} from '@/ui/trades/queries';
import { getCounterparty, type Trade } from '@/ui/trades/tradeSides';

type TradeAction = Schemas['TradeAction'];

const SECONDARY_ACTIONS: TradeAction[] = ['decline', 'counter', 'withdraw', 'cancel', 'dispute'];
/** The next step is the first of these that is allowed. */
const PRIMARY_ACTIONS: TradeAction[] = ['accept', 'pay', 'ship', 'confirm_received', 'rate'];

/** The user's next step, after the other choices that the server allows now. */
export function TradeActions({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const confirmedAction = useConfirmedAction(trade.id);
  const startPayment = useTopUpPayment();
  const isPaying = useIsPaying(trade.id);
  const shipment = useShipTrade(trade.id);
  const amount = formatAmount(trade.terms.cash_top_up, trade.terms.currency);
  const isAllowed = (action: TradeAction) => trade.actions.includes(action);

  const buildConfirmedHandler = (action: ConfirmedAction): ActionHandler => ({
    onPress: () =>
      confirmedAction.mutate({ action, version: trade.terms.version }, { onError: showErrorToast }),
    isBusy: confirmedAction.isPending && confirmedAction.variables.action === action,
    confirmation: {
      title: t(`trades.confirmations.${action}.title`),
      message: t(`trades.confirmations.${action}.message`),
      confirmLabel: t(`trades.confirmations.${action}.confirm`),
      cancelLabel: t(`trades.confirmations.${action}.cancel`),
      isDestructive: SECONDARY_ACTIONS.includes(action),
    },
  });

  return (
    <DealActions
      kind="trade"
      dealId={trade.id}
      counterparty={getCounterparty(trade)}
      secondaryActions={SECONDARY_ACTIONS.filter(isAllowed)}
      primaryAction={trade.required_action ?? PRIMARY_ACTIONS.find(isAllowed)}
      getLabel={(action) => t(`trades.actions.${action}`, { amount })}
      onShip={shipment.mutateAsync}
      handlers={{
        accept: {
          ...buildConfirmedHandler('accept'),
          isDisabled: trade.outdated_record_ids.length > 0,
        },
        decline: buildConfirmedHandler('decline'),
        withdraw: buildConfirmedHandler('withdraw'),
        cancel: buildConfirmedHandler('cancel'),
        confirm_received: buildConfirmedHandler('confirm_received'),
        counter: { onPress: () => router.push(`/trade/${trade.id}/counter`) },
        set_address: { onPress: () => router.push(`/trade/${trade.id}/address`) },
        pay: { onPress: () => startPayment(trade.id), isBusy: isPaying },
      }}
    />
  );
}

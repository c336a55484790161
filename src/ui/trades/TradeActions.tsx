import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { type ActionHandler, ActionRow } from '@/ui/orders/ActionRow';
import { formatAmount, getHandleText } from '@/ui/orders/orderText';
import { RatingSheet } from '@/ui/orders/RatingSheet';
import { TrackingSheet } from '@/ui/orders/TrackingSheet';
import { showErrorToast } from '@/ui/toast';
import {
  type ConfirmedAction,
  useConfirmedAction,
  useShipTrade,
  useTopUpPayment,
} from '@/ui/trades/queries';
import { getOtherUser, type Trade } from '@/ui/trades/tradeSides';

type TradeAction = Schemas['TradeAction'];

const SECONDARY_ACTIONS: TradeAction[] = ['decline', 'counter', 'withdraw', 'cancel', 'dispute'];
/** The next step is the first of these that is allowed. */
const PRIMARY_ACTIONS: TradeAction[] = ['accept', 'pay', 'ship', 'confirm_received', 'rate'];

/** The user's next step, after the other choices that the server allows now. */
export function TradeActions({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<'tracking' | 'rating' | null>(null);
  const confirmedAction = useConfirmedAction(trade.id);
  const payment = useTopUpPayment(trade.id);
  const shipment = useShipTrade(trade.id);
  const handle = getHandleText(getOtherUser(trade));
  const amount = formatAmount(trade.terms.cash_top_up, trade.terms.currency);
  const closeSheet = () => setOpenSheet(null);

  const buildConfirmedProps = (action: ConfirmedAction) => ({
    isBusy: confirmedAction.isPending && confirmedAction.variables.action === action,
    async onPress() {
      const isConfirmed = await confirm({
        title: t(`trades.confirmations.${action}.title`),
        message: t(`trades.confirmations.${action}.message`),
        confirmLabel: t(`trades.confirmations.${action}.confirm`),
        cancelLabel: t(`trades.confirmations.${action}.cancel`),
        isDestructive: SECONDARY_ACTIONS.includes(action),
      });
      if (!isConfirmed) return;
      confirmedAction.mutate({ action, version: trade.terms.version }, { onError: showErrorToast });
    },
  });

  const handlers: Record<TradeAction, ActionHandler> = {
    accept: { ...buildConfirmedProps('accept'), isDisabled: trade.outdated_record_ids.length > 0 },
    decline: buildConfirmedProps('decline'),
    withdraw: buildConfirmedProps('withdraw'),
    cancel: buildConfirmedProps('cancel'),
    confirm_received: buildConfirmedProps('confirm_received'),
    counter: { onPress: () => router.push(`/trade/${trade.id}/counter`) },
    set_address: { onPress: () => router.push(`/trade/${trade.id}/address`) },
    dispute: { onPress: () => router.push(`/trade/${trade.id}/dispute`) },
    pay: { onPress: () => payment.mutate(), isBusy: payment.isPending },
    ship: { onPress: () => setOpenSheet('tracking') },
    rate: { onPress: () => setOpenSheet('rating') },
  };
  const isAllowed = (action: TradeAction) => trade.actions.includes(action);
  const nextAction = trade.required_action ?? PRIMARY_ACTIONS.find(isAllowed);
  const actions = [...SECONDARY_ACTIONS.filter(isAllowed), ...(nextAction ? [nextAction] : [])];

  return (
    <>
      <ActionRow
        actions={actions.map((action) => ({
          label: t(`trades.actions.${action}`, { handle, amount }),
          variant: action === nextAction ? 'primary' : 'secondary',
          ...handlers[action],
        }))}
      />
      <TrackingSheet
        isOpen={openSheet === 'tracking'}
        onClose={closeSheet}
        onSubmit={shipment.mutateAsync}
      />
      <RatingSheet
        subject={{ trade_id: trade.id }}
        handle={handle}
        isOpen={openSheet === 'rating'}
        onClose={closeSheet}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/ui/navigation/goBack';
import { ClosedToOffers } from '@/ui/trades/ClosedToOffers';
import { useCounterTrade } from '@/ui/trades/queries';
import { TermsForm } from '@/ui/trades/TermsForm';
import { getRecordIds } from '@/ui/trades/termsFormSchema';
import { TradeGuard } from '@/ui/trades/TradeGuard';
import type { Trade } from '@/ui/trades/tradeSides';

export function CounterTradeScreen({ tradeId }: { tradeId: string }) {
  const { t } = useTranslation();
  return (
    <TradeGuard tradeId={tradeId} title={t('trades.form.counterTitle')}>
      {(trade) => <CounterForm initialTrade={trade} />}
    </TradeGuard>
  );
}

function CounterForm({ initialTrade }: { initialTrade: Trade }) {
  const { t } = useTranslation();
  // The counter answers the version that the user saw, whatever a later reload brings.
  const [{ id, role, proposer, receiver, terms, actions }] = useState(initialTrade);
  const counter = useCounterTrade(id);
  if (!actions.includes('counter') || !proposer || !receiver) {
    return <ClosedToOffers reason={t('trades.errors.trade_state_conflict')} />;
  }
  return (
    <TermsForm
      title={t('trades.form.counterTitle')}
      submitLabel={t('trades.form.submitCounter')}
      negotiation={{
        role,
        userIds: { proposer: proposer.id, receiver: receiver.id },
        otherHandle: (role === 'proposer' ? receiver : proposer).handle,
        tradeId: id,
      }}
      initialRecordIds={getRecordIds({
        proposer: terms.offered_items,
        receiver: terms.requested_items,
      })}
      initialTopUp={
        terms.top_up_payer ? { payer: terms.top_up_payer, amount: terms.cash_top_up } : undefined
      }
      onSubmit={(input) => counter.mutateAsync({ ...input, version: terms.version })}
      onSent={goBack}
    />
  );
}

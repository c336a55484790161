import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/components/Banner';
import { OnlineFormScreen } from '@/ui/components/OnlineFormScreen';
import { AddressFields } from '@/ui/deals/AddressFields';
import { useAddressForm } from '@/ui/deals/useAddressForm';
import { goBack } from '@/ui/navigation/goBack';
import { useSetTradeAddress } from '@/ui/trades/queries';
import { TradeGuard } from '@/ui/trades/TradeGuard';
import type { Trade } from '@/ui/trades/tradeSides';

export function TradeAddressScreen({ tradeId }: { tradeId: string }) {
  const { t } = useTranslation();
  return (
    <TradeGuard tradeId={tradeId} title={t('trades.address.title')}>
      {(trade) => <AddressForm trade={trade} />}
    </TradeGuard>
  );
}

function AddressForm({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const update = useSetTradeAddress(trade.id);
  const { form, allowClose } = useAddressForm(trade.own_address);
  const submitAddress = form.handleSubmit((address) =>
    update.mutate(address, {
      onSuccess() {
        allowClose();
        goBack();
      },
    }),
  );
  return (
    <OnlineFormScreen
      submit={{ label: t('trades.address.submit'), mutation: update, onPress: submitAddress }}
    >
      <Banner icon={ShieldCheck} message={t('trades.address.privacy')} />
      <AddressFields form={form} />
    </OnlineFormScreen>
  );
}

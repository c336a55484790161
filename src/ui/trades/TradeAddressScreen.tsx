import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useIsOnline } from '@/providers/SessionProvider';
import { Banner, ErrorBanner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { ScrollScreen } from '@/ui/components/Screen';
import { goBack } from '@/ui/navigation/goBack';
import { addressSchema, useDefaultAddress } from '@/ui/orders/address';
import { AddressFields } from '@/ui/orders/AddressFields';
import { useSetTradeAddress } from '@/ui/trades/queries';
import { TradeGuard } from '@/ui/trades/TradeGuard';
import type { Trade } from '@/ui/trades/tradeSides';

const addressFormSchema = z.object({ address: addressSchema });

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
  const isOnline = useIsOnline();
  const update = useSetTradeAddress(trade.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(addressFormSchema),
    values: { address: { ...useDefaultAddress(), ...trade.own_address } },
    resetOptions: { keepDirtyValues: true },
  });
  const { allowClose } = useDiscardConfirmation(Object.keys(formState.dirtyFields).length > 0);
  const submitAddress = handleSubmit(({ address }) =>
    update.mutate(address, {
      onSuccess() {
        allowClose();
        goBack();
      },
    }),
  );
  return (
    <ScrollScreen
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button
            label={t('trades.address.submit')}
            isBusy={update.isPending}
            isDisabled={!isOnline}
            onPress={submitAddress}
          />
        </>
      }
    >
      <OfflineBanner />
      <Banner icon={ShieldCheck} message={t('trades.address.privacy')} />
      <AddressFields control={control} />
    </ScrollScreen>
  );
}

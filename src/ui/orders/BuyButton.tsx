import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';
import { useIsPaymentAvailable } from '@/ui/orders/queries';

export function BuyButton({ listing }: { listing: Schemas['Listing'] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAvailable = useIsPaymentAvailable();
  return (
    <Button
      label={t(isAvailable ? 'orders.buy.label' : 'orders.buy.unavailable')}
      isDisabled={!isOnline || !isAvailable || listing.state !== 'active'}
      onPress={() => router.push(`/checkout/${listing.id}`)}
    />
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import type { Listing } from '@/ui/market/queries';

/** Opens the user's order or trade that holds a reserved listing. */
export function ReservationLink({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { order_id: orderId, trade_id: tradeId } = listing;
  return (
    <Button
      label={t(orderId ? 'market.detail.viewOrder' : 'market.detail.viewTrade')}
      onPress={() => router.push(orderId ? `/order/${orderId}` : `/trade/${tradeId}`)}
    />
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';

/** A user has one open proposal per listing, so an existing one is opened instead of the form. */
export function ProposeTradeButton({ listing }: { listing: Schemas['Listing'] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const tradeId = listing.trade_id;
  return (
    <Button
      label={t(tradeId ? 'market.detail.viewTrade' : 'trades.propose')}
      variant={listing.kind === 'trade' ? 'primary' : 'secondary'}
      isDisabled={!isOnline || listing.state !== 'active'}
      onPress={() =>
        router.push(tradeId ? `/trade/${tradeId}` : `/trade/new?listingId=${listing.id}`)
      }
    />
  );
}

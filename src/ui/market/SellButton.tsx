import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';
import { OPEN_STATES, useOwnListings } from '@/ui/market/queries';

/** Opens the listing form, or the record's listing once it has one. */
export function SellButton({ record }: { record: CollectionRecord }) {
  const { t } = useTranslation();
  const isInMarket = record.market_state !== 'none';
  const listings = useOwnListings({ record_id: record.id, state: OPEN_STATES }, isInMarket);
  const listing = listings.data?.[0];

  function openDestination(): void {
    if (!isInMarket) router.push(`/listing/new?recordId=${record.id}`);
    // A record that was offered in a trade is reserved without a listing.
    else router.push(listing ? `/listing/${listing.id}` : '/my-market?section=trades');
  }

  return (
    <Button
      label={t(`market.sell.${record.market_state}`)}
      icon={record.market_state === 'reserved' ? Lock : Tag}
      variant="secondary"
      isDisabled={!useIsOnline()}
      isBusy={listings.isLoading}
      onPress={openDestination}
      style={{ flexGrow: 1 }}
    />
  );
}

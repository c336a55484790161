import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';

export function ProposeTradeButton({ listing }: { listing: Schemas['Listing'] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('trades.propose')}
      variant={listing.kind === 'trade' ? 'primary' : 'secondary'}
      isDisabled={!isOnline || listing.state !== 'active'}
      onPress={() => router.push(`/trade/new?listingId=${listing.id}`)}
    />
  );
}

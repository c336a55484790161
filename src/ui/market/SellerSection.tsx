import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { useOpenThread } from '@/ui/chat/useOpenThread';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { UserRow } from '@/ui/components/UserRow';
import type { Listing } from '@/ui/market/queries';

export function SellerSection({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openThread = useOpenThread();
  const { seller } = listing;
  return (
    <Section title={t('market.detail.seller')}>
      <ListCard>
        <UserRow
          user={seller}
          subtitle={seller.seller_rating === null ? t('market.detail.noRatings') : undefined}
          trailing={
            <Button
              label={t('market.detail.message')}
              variant="secondary"
              isCompact
              isDisabled={!isOnline}
              onPress={() => openThread({ listingId: listing.id, counterpartyId: seller.id })}
            />
          }
        />
        {seller.seller_rating !== null && (
          <ListRow
            leading={<Icon icon={Star} fill="text" size={18} />}
            title={t('market.detail.sellerRating', {
              rating: seller.seller_rating.toFixed(1),
              count: seller.rating_count,
            })}
            onPress={() => router.push(`/ratings/${seller.handle}`)}
          />
        )}
      </ListCard>
    </Section>
  );
}

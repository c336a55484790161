import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/components/Card';
import { Section } from '@/ui/components/Section';
import { UserRow } from '@/ui/components/UserRow';
import type { Listing } from '@/ui/market/queries';

export function SellerSection({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { seller } = listing;
  const ratingText =
    seller.seller_rating === null
      ? t('market.detail.noRatings')
      : t('market.detail.sellerRating', {
          rating: seller.seller_rating.toFixed(1),
          count: seller.rating_count,
        });
  return (
    <Section title={t('market.detail.seller')}>
      <ListCard>
        <UserRow user={seller} subtitle={ratingText} />
      </ListCard>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { UserRow } from '@/ui/components/UserRow';

/** The other party of an order or a trade, with their rating. It opens their profile. */
export function CounterpartyRow({
  user,
  trailing,
}: {
  user: Schemas['RatedUser'];
  trailing?: ReactNode;
}) {
  const { t } = useTranslation();
  const rating =
    user.seller_rating === null
      ? t('market.detail.noRatings')
      : t('market.detail.sellerRating', {
          rating: user.seller_rating.toFixed(1),
          count: user.rating_count,
        });
  return <UserRow user={user} subtitle={rating} trailing={trailing} isCompact />;
}

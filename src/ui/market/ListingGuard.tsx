import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/services/api/errors';
import { Button } from '@/ui/components/Button';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { QueryScreen } from '@/ui/components/QueryScreen';
import { ScrollScreen } from '@/ui/components/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { type Listing, useListing } from '@/ui/market/queries';
import { RADIUS } from '@/ui/tokens';

interface ListingGuardProps {
  listingId: string;
  children: (listing: Listing) => ReactNode;
}

/** Renders `children` with the listing, or a screen that says why there is none. */
export function ListingGuard({ listingId, children }: ListingGuardProps) {
  const { t } = useTranslation();
  const query = useListing(listingId);
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <ScrollScreen>
        <EmptyState
          illustration={<SleeveWithDisc size={140} />}
          title={t('market.detail.goneTitle')}
          message={t('market.detail.goneMessage')}
        >
          <Button label={t('market.detail.browse')} onPress={() => router.dismissTo('/market')} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <QueryScreen query={query} skeleton={<ListingSkeleton />}>
      {children}
    </QueryScreen>
  );
}

function ListingSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={300} radius={RADIUS.card} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock width={96} height={40} />
      <SkeletonBlock height={140} radius={RADIUS.card} />
    </Skeleton>
  );
}

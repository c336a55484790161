import { Stack } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/components/EmptyState';
import { getScopeQuery, type ListingScope } from '@/ui/market/ListingCarousel';
import { ListingGrid } from '@/ui/market/ListingGrid';

/** All of the listings that a ListingCarousel begins. */
export function ScopedListingsScreen(scope: ListingScope) {
  const { t } = useTranslation();
  const title = scope.sellerHandle
    ? t('market.carousel.sellerTitle', { handle: scope.sellerHandle })
    : t('market.carousel.release');
  return (
    <>
      <Stack.Screen options={{ title }} />
      <ListingGrid
        query={getScopeQuery(scope)}
        emptyState={
          <EmptyState
            icon={Store}
            title={t('market.carousel.empty')}
            message={t('market.carousel.emptyMessage')}
          />
        }
      />
    </>
  );
}

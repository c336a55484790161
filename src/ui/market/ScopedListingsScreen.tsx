import { Stack } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/components/EmptyState';
import { ListingGrid } from '@/ui/market/ListingGrid';
import { getScopeQuery, type ListingScope } from '@/ui/market/ListingShelf';

/** All of the listings that a ListingShelf begins. */
export function ScopedListingsScreen(scope: ListingScope) {
  const { t } = useTranslation();
  const title = scope.sellerHandle
    ? t('market.shelf.sellerTitle', { handle: scope.sellerHandle })
    : t('market.shelf.release');
  return (
    <>
      <Stack.Screen options={{ title }} />
      <ListingGrid
        query={getScopeQuery(scope)}
        emptyState={
          <EmptyState
            icon={Store}
            title={t('market.shelf.empty')}
            message={t('market.shelf.emptyMessage')}
          />
        }
      />
    </>
  );
}

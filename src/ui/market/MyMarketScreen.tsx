import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OwnListingList } from '@/ui/market/OwnListingList';

export function MyMarketScreen() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('market.mine.title') }} />
      <OwnListingList />
    </>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';

export function MyMarketButton() {
  const { t } = useTranslation();
  return (
    <Button
      label={t('market.mine.title')}
      variant="secondary"
      isCompact
      onPress={() => router.push('/my-market')}
    />
  );
}

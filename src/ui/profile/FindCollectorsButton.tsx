import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';

export function FindCollectorsButton() {
  const { t } = useTranslation();
  return (
    <Button label={t('profiles.findCollectors')} onPress={() => router.dismissTo('/discover')} />
  );
}

import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';

export function ManualEntryButton({ variant }: { variant?: 'secondary' }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('catalog.enterManually')}
      icon={PencilLine}
      variant={variant}
      onPress={() => router.push('/record/new')}
    />
  );
}

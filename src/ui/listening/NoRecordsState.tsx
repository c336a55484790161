import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';

export function NoRecordsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SleeveWithDisc size={150} />}
      title={t('listening.noRecords.title')}
      message={t('listening.noRecords.message')}
    >
      <Button
        label={t('listening.noRecords.add')}
        icon={Plus}
        onPress={() => router.push('/add')}
      />
      <Button
        label={t('listening.noRecords.import')}
        icon={Download}
        variant="secondary"
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
}

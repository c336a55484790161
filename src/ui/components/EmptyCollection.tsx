import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';

/** Offers to add or import records. `purpose` selects the text that says what they are needed for. */
export function EmptyCollection({ purpose }: { purpose: 'collection' | 'listening' | 'value' }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SleeveWithDisc size={150} />}
      title={t(`${purpose}.empty.title`)}
      message={t(`${purpose}.empty.message`)}
    >
      <Button label={t(`${purpose}.empty.add`)} icon={Plus} onPress={() => router.push('/add')} />
      <Button
        label={t(`${purpose}.empty.import`)}
        icon={Download}
        variant="secondary"
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
}

import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';

export function AboutLinks() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon={Lock}
        title={t('about.privacy.title')}
        onPress={() => router.push('/privacy')}
      />
      <ListRow icon={Info} title={t('about.title')} onPress={() => router.push('/about')} />
    </ListCard>
  );
}

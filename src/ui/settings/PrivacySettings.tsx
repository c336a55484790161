import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { useUpdateAccount } from '@/ui/account/queries';
import { ListCard } from '@/ui/components/Card';
import { ListRow, SwitchRow } from '@/ui/components/ListRow';
import { showErrorToast } from '@/ui/toast';

export function PrivacySettings() {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const update = useUpdateAccount();
  const pendingValue = update.isPending ? update.variables.collection_public : undefined;
  return (
    <ListCard>
      <SwitchRow
        icon={Globe}
        title={t('profiles.privacy.publicCollection')}
        subtitle={t('profiles.privacy.publicCollectionDetail')}
        isOn={pendingValue ?? account.collection_public}
        isDisabled={!isOnline || update.isPending}
        onChange={(isOn) => update.mutate({ collection_public: isOn }, { onError: showErrorToast })}
      />
      <ListRow
        icon={Eye}
        title={t('profiles.privacy.preview')}
        subtitle={t('profiles.privacy.previewDetail')}
        onPress={() => router.push(`/user/${account.handle}`)}
      />
      <ListRow
        icon={Ban}
        title={t('profiles.blocked.title')}
        subtitle={t('profiles.blocked.detail')}
        onPress={() => router.push('/settings/blocked')}
      />
    </ListCard>
  );
}

import { useTranslation } from 'react-i18next';

import { useAccount } from '@/providers/UserProvider';
import { Avatar } from '@/ui/components/Avatar';
import { ScrollScreen, TabScreen } from '@/ui/components/Screen';

export function ProfileScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <TabScreen title={t('common.tabs.profile')}>
      <ScrollScreen>
        <Avatar handle={account.handle} url={account.avatar_url} size={80} />
      </ScrollScreen>
    </TabScreen>
  );
}

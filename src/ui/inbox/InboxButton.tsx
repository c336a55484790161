import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/components/IconButton';
import { useUnreadCount } from '@/ui/inbox/queries';

/** The header button that opens the inbox, with the number of unread entries. */
export function InboxButton() {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      accessibilityLabel={count > 0 ? t('inbox.unreadLabel', { count }) : t('inbox.title')}
      badgeCount={count}
      onPress={() => router.push('/inbox')}
    />
  );
}

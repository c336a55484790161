import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '@/ui/chat/threadQueries';
import { IconButton } from '@/ui/components/IconButton';

export function MessagesButton() {
  const { t } = useTranslation();
  const count = useUnreadMessageCount();
  return (
    <IconButton
      icon={MessagesSquare}
      accessibilityLabel={count ? t('chat.inbox.unreadLabel', { count }) : t('chat.inbox.title')}
      badgeCount={count}
      onPress={() => router.push('/messages')}
    />
  );
}

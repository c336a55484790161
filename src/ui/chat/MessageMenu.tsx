import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import type { ChatMessage, MessageHistory } from '@/services/chat/MessageHistory';
import { ActionSheet, type SheetAction } from '@/ui/components/ActionSheet';
import { ReportSheet } from '@/ui/moderation/ReportSheet';
import { openProfile } from '@/ui/profile/openProfile';
import { useBlockAction } from '@/ui/profile/useBlockAction';
import { showErrorToast } from '@/ui/toast';

interface MessageMenuProps {
  history: MessageHistory;
  message: ChatMessage;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageMenu({ history, message, isOpen, onClose }: MessageMenuProps) {
  const { t } = useTranslation();
  const isOwn = useAccount().id === message.author.id;
  const isDisabled = !useIsOnline();
  const blockAction = useBlockAction(message.author.handle, history.loadNewest);
  const [isReporting, setIsReporting] = useState(false);

  const ownActions: SheetAction[] = [
    {
      title: t('chat.message.delete'),
      subtitle: t('chat.message.deleteHint'),
      icon: Trash2,
      isDestructive: true,
      isDisabled,
      onPress: () => history.deleteMessage(message).catch(showErrorToast),
    },
  ];
  const otherActions: SheetAction[] = [
    {
      title: t('chat.thread.viewProfile'),
      icon: UserRound,
      onPress: () => openProfile(message.author),
    },
    {
      title: t('chat.message.report'),
      icon: Flag,
      isDisabled,
      onPress: () => setIsReporting(true),
    },
    blockAction,
  ];
  return (
    <>
      <ActionSheet
        title={
          isOwn ? t('chat.message.own') : t('chat.message.from', { handle: message.author.handle })
        }
        actions={isOwn ? ownActions : otherActions}
        isOpen={isOpen}
        onClose={onClose}
      />
      <ReportSheet
        targetType="message"
        targetId={message.id}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

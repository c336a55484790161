import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { i18n } from '@/i18n';
import { useIsOnline } from '@/providers/SessionProvider';
import type { ConnectionStatus, Conversation } from '@/services/chat/Conversation';
import { AppText } from '@/ui/components/AppText';
import { getErrorCodeText } from '@/ui/errors';
import { SendField } from '@/ui/feed/SendField';
import { playHaptic } from '@/ui/haptics';

const MAX_MESSAGE_LENGTH = 2000;

function getStatusNotice(status: ConnectionStatus): string | undefined {
  if (status === 'reconnecting') return i18n.t('chat.composer.reconnecting');
  return status === 'refused' ? getErrorCodeText('not_a_member') : undefined;
}

/** Typing always works. Send is disabled unless the conversation is connected. */
export function Composer({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { draft, status } = useStore(conversation.store);
  const hasLoaded = useStore(conversation.history.store, ({ messages }) => messages !== null);
  const isConnecting = isOnline && hasLoaded && status === 'connecting';
  const notice = getStatusNotice(status);
  useAnnouncement(notice);

  return (
    <>
      {!!notice && (
        <AppText variant="detailStrong" color="accentText">
          {notice}
        </AppText>
      )}
      <SendField
        label={t('chat.composer.label')}
        placeholder={t(isConnecting ? 'chat.composer.connecting' : 'chat.composer.label')}
        value={draft}
        onChangeText={conversation.setDraft}
        maxLength={MAX_MESSAGE_LENGTH}
        sendLabel={t('chat.composer.send')}
        canSend={status === 'connected'}
        onSend={() => {
          playHaptic('selection');
          conversation.sendDraft();
        }}
      />
    </>
  );
}

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useIsOnline } from '@/providers/SessionProvider';
import type { Conversation } from '@/services/chat/Conversation';
import { AppText } from '@/ui/components/AppText';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { TextField } from '@/ui/components/TextField';
import { getErrorCodeText } from '@/ui/errors';
import { playHaptic } from '@/ui/haptics';
import { TOUCH_TARGET } from '@/ui/tokens';

const MAX_MESSAGE_LENGTH = 2000;

/** Typing always works. Send is disabled unless the conversation is connected. */
export function Composer({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { draft, status } = useStore(conversation.store);
  const hasLoaded = useStore(conversation.history.store, ({ messages }) => messages !== null);
  // The server counts code points.
  const length = [...draft.trim()].length;
  const excessLength = length - MAX_MESSAGE_LENGTH;
  const isConnecting = isOnline && hasLoaded && status === 'connecting';
  const notice =
    (status === 'reconnecting' && t('chat.composer.reconnecting')) ||
    (status === 'refused' && getErrorCodeText('not_a_member'));

  return (
    <>
      {notice && (
        <AppText role="status" aria-live="polite" variant="detailStrong" color="accentText">
          {notice}
        </AppText>
      )}
      {excessLength > 0 && (
        <AppText role="alert" variant="detail" color="danger">
          {t('chat.composer.tooLong', { count: excessLength })}
        </AppText>
      )}
      <Row style={styles.row}>
        <Column isFlexible>
          <TextField
            label={t('chat.composer.label')}
            isLabelHidden
            placeholder={t(isConnecting ? 'chat.composer.connecting' : 'chat.composer.label')}
            value={draft}
            onChangeText={conversation.setDraft}
            multiline
            style={styles.input}
          />
        </Column>
        <IconButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel={t('chat.composer.send')}
          isDisabled={status !== 'connected' || length === 0 || excessLength > 0}
          onPress={() => {
            playHaptic('selection');
            conversation.sendDraft();
          }}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { minHeight: TOUCH_TARGET - 2, maxHeight: TOUCH_TARGET * 3 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { i18n } from '@/i18n';
import type { Conversation } from '@/services/chat/Conversation';
import { Bubble } from '@/ui/chat/Bubble';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { FieldError } from '@/ui/components/FieldError';
import { Column, Row } from '@/ui/components/Layout';
import { getErrorCodeText } from '@/ui/errors';
import { SPACING } from '@/ui/tokens';

function getFailureCause(errorCode: string): string {
  const hasOwnText =
    errorCode === 'timeout' || errorCode === 'interrupted' || errorCode === 'throttled';
  return hasOwnText ? i18n.t(`chat.message.failures.${errorCode}`) : getErrorCodeText(errorCode);
}

/** The messages that the server has not confirmed. A failed one keeps its text. */
export function UnsentMessages({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const unsentMessages = useStore(conversation.store, (state) => state.unsentMessages);
  const isConnected = useStore(conversation.store, ({ status }) => status === 'connected');
  return unsentMessages.map((message) => (
    <Column key={message.id} gap="xs" style={styles.message}>
      <Bubble text={message.text} tone={message.errorCode ? 'failed' : 'sending'} />
      {message.errorCode ? (
        <>
          <FieldError
            message={t('chat.message.notSent', { cause: getFailureCause(message.errorCode) })}
          />
          <Row isWrapping>
            <Button
              label={t('chat.message.discard')}
              variant="destructive"
              isCompact
              onPress={() => conversation.discardMessage(message.id)}
            />
            <Button
              label={t('common.tryAgain')}
              variant="secondary"
              isCompact
              isDisabled={!isConnected}
              onPress={() => conversation.sendMessage(message)}
            />
          </Row>
        </>
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('chat.message.sending')}
        </AppText>
      )}
    </Column>
  ));
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', paddingLeft: SPACING.xxl * 2, paddingBottom: SPACING.md },
});

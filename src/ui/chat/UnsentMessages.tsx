import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { i18n } from '@/i18n';
import type { Conversation } from '@/services/chat/Conversation';
import { Bubble } from '@/ui/chat/Bubble';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Column, Row } from '@/ui/components/Layout';
import { getErrorCodeText } from '@/ui/errors';
import { SPACING } from '@/ui/tokens';

function getFailureText(errorCode: string): string {
  if (errorCode === 'timeout') return i18n.t('chat.message.notConfirmed');
  return errorCode === 'throttled' ? i18n.t('chat.message.throttled') : getErrorCodeText(errorCode);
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
          <AppText role="alert" variant="caption" color="danger" style={styles.failure}>
            {t('chat.message.notSent')} {getFailureText(message.errorCode)}
          </AppText>
          <Row isWrapping>
            <Button
              label={t('chat.message.discard')}
              variant="destructive"
              isCompact
              onPress={() => conversation.discard(message.id)}
            />
            <Button
              label={t('common.tryAgain')}
              variant="secondary"
              isCompact
              isDisabled={!isConnected}
              onPress={() => conversation.transmit(message)}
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
  failure: { textAlign: 'right' },
});

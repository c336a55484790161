import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useServices } from '@/providers/ServicesProvider';
import { useIsOnline } from '@/providers/SessionProvider';
import { ErrorBanner } from '@/ui/components/Banner';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { BottomBar } from '@/ui/components/Screen';
import { TextField } from '@/ui/components/TextField';
import { CharacterCount } from '@/ui/feed/CharacterCount';
import { useCreateComment } from '@/ui/feed/commentQueries';
import { countRemainingCharacters, MAX_COMMENT_LENGTH } from '@/ui/feed/textLimits';
import { playHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';
import { TOUCH_TARGET } from '@/ui/tokens';

const EMPTY_DRAFT = { id: '', text: '' };

export function CommentBar({ postId, inputRef }: { postId: string; inputRef: Ref<TextInput> }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useCreateComment(postId);
  // An edit renews the id, so only a retry of the same text can count as a repeat.
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const hasText = draft.text.trim() !== '';
  const remainingCount = countRemainingCharacters(draft.text, MAX_COMMENT_LENGTH);
  useDiscardConfirmation(hasText);

  function sendComment(): void {
    mutate(draft, {
      onSuccess: () => {
        playHaptic('success');
        setDraft((currentDraft) => (currentDraft === draft ? EMPTY_DRAFT : currentDraft));
        Keyboard.dismiss();
        showToast({ message: t('feed.comments.sent') });
      },
    });
  }

  return (
    <BottomBar>
      <ErrorBanner error={error} />
      <Row style={styles.row}>
        <Column isFlexible>
          <TextField
            ref={inputRef}
            label={t('feed.comments.field')}
            isLabelHidden
            placeholder={t('feed.comments.field')}
            multiline
            value={draft.text}
            onChangeText={(text) => setDraft({ id: createId(), text })}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel={t('feed.comments.send')}
          isDisabled={!isOnline || !hasText || remainingCount < 0 || isPending}
          onPress={sendComment}
        />
      </Row>
      <CharacterCount remainingCount={remainingCount} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { minHeight: TOUCH_TARGET - 2, maxHeight: TOUCH_TARGET * 3 },
});

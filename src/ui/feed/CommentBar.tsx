import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useServices } from '@/providers/ServicesProvider';
import { useIsOnline } from '@/providers/SessionProvider';
import { ErrorBanner } from '@/ui/components/Banner';
import { BottomBar } from '@/ui/components/Screen';
import { useCreateComment } from '@/ui/feed/commentQueries';
import { SendField } from '@/ui/feed/SendField';
import { MAX_COMMENT_LENGTH } from '@/ui/feed/textLimits';
import { playHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

const EMPTY_DRAFT = { id: '', text: '' };

export function CommentBar({ postId, inputRef }: { postId: string; inputRef: Ref<TextInput> }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useCreateComment(postId);
  // An edit renews the id, so only a retry of the same text can count as a repeat.
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  useDiscardConfirmation(draft.text.trim() !== '');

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
      <SendField
        ref={inputRef}
        label={t('feed.comments.field')}
        value={draft.text}
        onChangeText={(text) => setDraft({ id: createId(), text })}
        maxLength={MAX_COMMENT_LENGTH}
        sendLabel={t('feed.comments.send')}
        canSend={isOnline && !isPending}
        onSend={sendComment}
      />
    </BottomBar>
  );
}

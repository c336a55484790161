import { router, Stack } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { ErrorBanner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { PhotoSourceSheet } from '@/ui/components/PhotoSourceSheet';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { TextField } from '@/ui/components/TextField';
import { CharacterCount } from '@/ui/feed/CharacterCount';
import { DraftPhoto, DraftRecord } from '@/ui/feed/DraftAttachments';
import { PromptQuestion, PromptSkeleton } from '@/ui/feed/PromptCard';
import { usePrompt } from '@/ui/feed/queries';
import { countRemainingCharacters, MAX_POST_LENGTH } from '@/ui/feed/textLimits';
import { type DraftContext, type DraftEditor, useDraft } from '@/ui/feed/useDraft';
import { usePublishPost } from '@/ui/feed/usePublishPost';
import { goBack } from '@/ui/navigation/goBack';
import { showErrorToast } from '@/ui/toast';

function getTextKeys({ promptId, nowPlayingRecordId }: DraftContext) {
  if (promptId) return ['feed.compose.answerTitle', 'feed.compose.answerPlaceholder'] as const;
  return nowPlayingRecordId
    ? (['feed.post.nowPlaying', 'feed.compose.nowPlayingPlaceholder'] as const)
    : (['feed.newPost', 'feed.compose.placeholder'] as const);
}

function AnsweredPrompt({ promptId }: { promptId: string }) {
  return (
    <QueryContent query={usePrompt(promptId)} skeleton={<PromptSkeleton />}>
      {(prompt) => <PromptQuestion prompt={prompt} />}
    </QueryContent>
  );
}

function DiscardButton({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const shouldDiscard = await confirm({
      title: t('feed.compose.discardTitle'),
      message: t('feed.compose.discardMessage'),
      confirmLabel: t('feed.compose.discard'),
      isDestructive: true,
    });
    if (!shouldDiscard) return;
    goBack();
    await editor.clearDraft();
  }

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel={t('feed.compose.discardDraft')}
      onPress={() => confirmDiscard().catch(showErrorToast)}
    />
  );
}

/** Writes a post. Closing it keeps the draft. */
export function ComposeScreen({ context }: { context: DraftContext }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const editor = useDraft(context);
  const { mutate: publishPost, isPending, error } = usePublishPost(context.promptId);
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const { draft, record } = editor;
  const [titleKey, placeholderKey] = getTextKeys(context);
  const remainingCount = countRemainingCharacters(draft.text, MAX_POST_LENGTH);
  const hasContent = !!(draft.text.trim() || draft.photoId || record);
  const canDiscard = editor.isStored && hasContent && !isPending;

  const footer = (
    <>
      <ErrorBanner error={error} />
      <CharacterCount remainingCount={remainingCount} />
      <Row>
        <IconButton
          icon={ImagePlus}
          variant="secondary"
          accessibilityLabel={t('common.photo.add')}
          isDisabled={isPending}
          onPress={() => setIsPhotoSheetOpen(true)}
        />
        {!context.nowPlayingRecordId && (
          <IconButton
            icon={Disc3}
            variant="secondary"
            accessibilityLabel={t('feed.compose.linkRecord')}
            isDisabled={isPending}
            onPress={() => router.push({ pathname: '/compose/record', params: context })}
          />
        )}
        <Button
          label={t('feed.compose.submit')}
          isBusy={isPending}
          isDisabled={!isOnline || !hasContent || remainingCount < 0}
          onPress={() => publishPost(editor)}
          style={styles.submit}
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <Stack.Screen
        options={{
          title: t(titleKey),
          headerRight: canDiscard ? () => <DiscardButton editor={editor} /> : undefined,
        }}
      />
      <OfflineBanner />
      {!!context.promptId && <AnsweredPrompt promptId={context.promptId} />}
      <Column gap="md" style={isPending && styles.locked}>
        <DraftRecord editor={editor} context={context} />
        <TextField
          label={t('feed.compose.field')}
          isLabelHidden
          placeholder={t(placeholderKey)}
          multiline
          autoFocus={!context.nowPlayingRecordId}
          readOnly={isPending}
          value={draft.text}
          onChangeText={(text) => editor.updateDraft({ text })}
          style={styles.input}
        />
        <DraftPhoto editor={editor} />
      </Column>
      <AppText variant="caption" color="textMuted">
        {t('feed.compose.audience')}
      </AppText>
      <PhotoSourceSheet
        isOpen={isPhotoSheetOpen}
        onClose={() => setIsPhotoSheetOpen(false)}
        onPick={editor.setPhoto}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 136 },
  locked: { pointerEvents: 'none' },
  submit: { flex: 1 },
});

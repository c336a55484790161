import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRepositories } from '@/hooks/useCollection';
import { useServices } from '@/providers/ServicesProvider';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { uploadPhoto } from '@/services/api/uploadPhoto';
import { hasCurrentSpin } from '@/ui/feed/nowPlaying';
import { type Post, POST_LISTS_KEY, PROMPTS_KEY } from '@/ui/feed/postCache';
import type { DraftEditor } from '@/ui/feed/useDraft';
import { playHaptic } from '@/ui/haptics';
import { useLogSpin } from '@/ui/listening/useLogSpin';
import { goBack } from '@/ui/navigation/goBack';
import { showErrorToast, showToast } from '@/ui/toast';

class PhotoMissingError extends Error {
  readonly code = 'photo_missing';
}

/** Publishes a draft, closes the composer, and logs the spin of a "now playing" post. */
export function usePublishPost(promptId: string | undefined) {
  const { t } = useTranslation();
  const api = useApi();
  const { photoFiles } = useServices();
  const { spins } = useRepositories();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const logSpin = useLogSpin();
  const publishedPostId = useRef<string>(null);

  async function sendDraft({ draft, record }: DraftEditor): Promise<Post> {
    if (draft.photoId) {
      const file = await photoFiles.open(draft.photoId);
      if (!file) throw new PhotoMissingError(`No file is stored for photo ${draft.photoId}.`);
      await uploadPhoto(api, draft.photoId, file);
    }
    const body = {
      id: draft.id,
      text: draft.text,
      photo_id: draft.photoId,
      record_id: record?.id,
      prompt_id: promptId,
      is_now_playing: draft.isNowPlaying && !!record,
    };
    return unwrap(api.POST('/posts', { body }));
  }

  async function finishPublishing(post: Post, { record, clearDraft }: DraftEditor): Promise<void> {
    // A double tap sends the draft twice, and both responses hold the same post.
    if (publishedPostId.current === post.id) return;
    publishedPostId.current = post.id;
    // Closing comes first, because the spin may open a milestone.
    if (navigation.isFocused()) goBack();
    clearDraft().catch(showErrorToast);
    void queryClient.invalidateQueries({ queryKey: POST_LISTS_KEY });
    void queryClient.invalidateQueries({ queryKey: PROMPTS_KEY });

    const needsSpin = post.is_now_playing && record && !hasCurrentSpin(spins.list(), record.id);
    // When logSpin fails, its own toast stays on screen.
    if (needsSpin && !(await logSpin(record))) return;
    if (!needsSpin) playHaptic('success');
    showToast({
      message: t(needsSpin ? 'feed.compose.postedWithSpin' : 'feed.compose.posted'),
      action: { label: t('feed.compose.view'), onPress: () => router.push(`/post/${post.id}`) },
    });
  }

  return useMutation({
    mutationFn: sendDraft,
    onSuccess: finishPublishing,
    onError: (error) => !navigation.isFocused() && showErrorToast(error),
  });
}

import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { type Post, updateCachedPost } from '@/ui/feed/postCache';
import { showErrorToast } from '@/ui/toast';

/**
 * Returns the confirmed like state with the latest pending tap applied on top, so a failure needs
 * no rollback. The requests of one post go out one at a time, in the order of the taps.
 */
export function useLike(post: Post) {
  const api = useApi();
  const queryClient = useQueryClient();
  const mutationKey = ['posts', 'like', post.id];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: mutationKey.join('/') },
    mutationFn: (shouldLike: boolean) => {
      const options = { params: { path: { post_id: post.id } } };
      return shouldLike
        ? unwrap(api.PUT('/posts/{post_id}/like', options))
        : unwrap(api.DELETE('/posts/{post_id}/like', options));
    },
    onSuccess: (likeState) => updateCachedPost(queryClient, post.id, () => likeState),
    onError: showErrorToast,
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables === true,
  });
  const isLiked = pendingValues.at(-1) ?? post.is_liked;
  return {
    isLiked,
    likeCount: post.like_count + Number(isLiked) - Number(post.is_liked),
    toggleLike: () => mutate(!isLiked),
  };
}

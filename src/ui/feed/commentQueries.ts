import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { getCommentsKey, updateCachedPost, updatePages } from '@/ui/feed/postCache';

export type PostComment = Schemas['Comment'];

function omitComment(comments: PostComment[], commentId: string): PostComment[] {
  return comments.filter(({ id }) => id !== commentId);
}

export function useComments(postId: string): PagedQuery<PostComment> {
  const api = useApi();
  return usePagedQuery(getCommentsKey(postId), (cursor) =>
    unwrap(
      api.GET('/posts/{post_id}/comments', {
        params: { path: { post_id: postId }, query: { cursor } },
      }),
    ),
  );
}

export function useCreateComment(postId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['CommentCreateRequest']) =>
      unwrap(
        api.POST('/posts/{post_id}/comments', { params: { path: { post_id: postId } }, body }),
      ),
    onSuccess: (comment) => {
      updatePages<PostComment>(queryClient, getCommentsKey(postId), (comments, isLastPage) =>
        isLastPage ? [...omitComment(comments, comment.id), comment] : comments,
      );
      updateCachedPost(queryClient, postId, (post) => ({ comment_count: post.comment_count + 1 }));
    },
  });
}

export function useDeleteComment({ id, post_id: postId }: PostComment) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrap(api.DELETE('/comments/{comment_id}', { params: { path: { comment_id: id } } })),
    onSuccess: () => {
      updatePages<PostComment>(queryClient, getCommentsKey(postId), (comments) =>
        omitComment(comments, id),
      );
      updateCachedPost(queryClient, postId, (post) => ({ comment_count: post.comment_count - 1 }));
    },
  });
}

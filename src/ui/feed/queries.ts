import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useToday } from '@/hooks/useToday';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import {
  findListedPost,
  getPostKey,
  type Post,
  POST_LISTS_KEY,
  PROMPTS_KEY,
  updatePages,
} from '@/ui/feed/postCache';

const POST_PAGE_SIZE = 20;

/** Without a filter, reads the feed. */
export function usePosts(filter: { author?: string; prompt_id?: string } = {}): PagedQuery<Post> {
  const api = useApi();
  return usePagedQuery([...POST_LISTS_KEY, filter], (cursor) =>
    unwrap(api.GET('/posts', { params: { query: { ...filter, cursor, limit: POST_PAGE_SIZE } } })),
  );
}

export function useAuthorPosts(handle: string): PagedQuery<Post> {
  return usePosts({ author: handle });
}

/** Starts with the copy in a loaded list, if there is one, and fetches the current post. */
export function usePost(postId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => unwrap(api.GET('/posts/{post_id}', { params: { path: { post_id: postId } } })),
    initialData: () => findListedPost(queryClient, postId),
    staleTime: 0,
  });
}

/** The id is a variable, because a list may recycle the card while the request is pending. */
export function useDeletePost() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (postId: string) =>
      unwrap(api.DELETE('/posts/{post_id}', { params: { path: { post_id: postId } } })),
    onSuccess: (_, postId) => {
      updatePages<Post>(queryClient, POST_LISTS_KEY, (posts) =>
        posts.filter(({ id }) => id !== postId),
      );
      void queryClient.invalidateQueries({ queryKey: PROMPTS_KEY });
    },
  });
}

export function useDailyPrompt() {
  const api = useApi();
  const queryClient = useQueryClient();
  const date = useToday();
  return useQuery({
    queryKey: [...PROMPTS_KEY, 'daily', date],
    queryFn: async () => {
      const prompt = await unwrap(api.GET('/prompts/daily', { params: { query: { date } } }));
      queryClient.setQueryData([...PROMPTS_KEY, prompt.id], prompt);
      return prompt;
    },
  });
}

export function usePrompt(promptId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...PROMPTS_KEY, promptId],
    queryFn: () =>
      unwrap(api.GET('/prompts/{prompt_id}', { params: { path: { prompt_id: promptId } } })),
  });
}

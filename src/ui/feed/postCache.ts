import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import type { Page } from '@/hooks/usePagedQuery';

export type Post = Schemas['Post'];

export const POST_LISTS_KEY = ['posts', 'list'] as const;
export const PROMPTS_KEY = ['prompts'] as const;
export const getPostKey = (postId: string) => ['posts', 'detail', postId] as const;
export const getCommentsKey = (postId: string) => ['posts', 'comments', postId] as const;

/** Replaces the items of every loaded page of the lists under `queryKey`. */
export function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], isLastPage: boolean) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          results: updateItems(page.results, page.next_cursor === null),
        })),
      },
  );
}

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: POST_LISTS_KEY })
    .flatMap(([, data]) => data?.pages.flatMap(({ results }) => results) ?? [])
    .find(({ id }) => id === postId);
}

/** Applies a change that the server has confirmed to every cached copy of a post. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  getChanges: (post: Post) => Partial<Post>,
): void {
  const updatePost = (post: Post) => (post.id === postId ? { ...post, ...getChanges(post) } : post);
  updatePages<Post>(queryClient, POST_LISTS_KEY, (posts) => posts.map(updatePost));
  queryClient.setQueryData<Post>(getPostKey(postId), (post) => post && updatePost(post));
  // A response that is still in flight may predate the change.
  void queryClient.invalidateQueries({ queryKey: ['posts'], fetchStatus: 'fetching' });
}

/** Refetches stale prompts and lists, except a list whose reader has paged on and would be moved. */
export function refreshStaleFirstPages(queryClient: QueryClient): void {
  const filters = { type: 'active', stale: true, fetchStatus: 'idle' } as const;
  void queryClient.refetchQueries({ ...filters, queryKey: PROMPTS_KEY });
  void queryClient.refetchQueries({
    ...filters,
    queryKey: POST_LISTS_KEY,
    predicate: ({ queryKey }) =>
      queryClient.getQueryData<InfiniteData<Page<Post>>>(queryKey)?.pages.length === 1,
  });
}

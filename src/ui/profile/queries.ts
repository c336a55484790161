import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { showErrorToast } from '@/ui/toast';

export type FollowListKind = 'followers' | 'following';

interface PublicRecordQuery {
  search?: string;
  in_common?: boolean;
  limit?: number;
}

function getFollowChoiceKey(handle: string) {
  return ['follow-choice', handle];
}

export function useProfile(handle: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['users', handle, 'profile'],
    queryFn: () => unwrap(api.GET('/users/{handle}', { params: { path: { handle } } })),
  });
}

export function usePublicRecords(handle: string, query: PublicRecordQuery) {
  const api = useApi();
  return usePagedQuery(['users', handle, 'records', query], (cursor) =>
    unwrap(
      api.GET('/users/{handle}/records', {
        params: { path: { handle }, query: { ...query, cursor } },
      }),
    ),
  );
}

export function useFollowList(handle: string, kind: FollowListKind) {
  const api = useApi();
  return usePagedQuery(['users', handle, kind], (cursor) =>
    unwrap(api.GET(`/users/{handle}/${kind}`, { params: { path: { handle }, query: { cursor } } })),
  );
}

/**
 * Returns whether the user follows `handle`, and the function that changes it. The latest choice
 * overrides `isFollowingOnServer` in every list, so a row changes at once and stays in its list.
 */
export function useFollowing(handle: string, isFollowingOnServer: boolean) {
  const api = useApi();
  const queryClient = useQueryClient();
  const choiceKey = getFollowChoiceKey(handle);
  const choice = useQuery<boolean>({ queryKey: choiceKey, queryFn: skipToken });
  const { mutate } = useMutation({
    // Requests of one scope are sent in order.
    scope: { id: `follow/${handle}` },
    mutationFn(shouldFollow: boolean) {
      const options = { params: { path: { handle } } };
      return unwrap(
        shouldFollow
          ? api.PUT('/users/{handle}/follow', options)
          : api.DELETE('/users/{handle}/follow', options),
      );
    },
    onMutate: (shouldFollow) => queryClient.setQueryData(choiceKey, shouldFollow),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ['posts'] });
      void queryClient.invalidateQueries({
        queryKey: ['users'],
        predicate: ({ queryKey }) => queryKey[2] === 'profile',
      });
      void queryClient.invalidateQueries({ queryKey: ['users'], refetchType: 'none' });
    },
    onError(error) {
      void queryClient.resetQueries({ queryKey: choiceKey });
      void queryClient.invalidateQueries({ queryKey: ['users'] });
      showErrorToast(error);
    },
  });
  return [choice.data ?? isFollowingOnServer, mutate] as const;
}

export function useBlockedUsers() {
  const api = useApi();
  return usePagedQuery(['blocks'], (cursor) =>
    unwrap(api.GET('/blocks', { params: { query: { cursor } } })),
  );
}

/** The handle is a variable, because a list may recycle the row while the user confirms. */
export function useSetBlocked() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn({ handle, isBlocked }: { handle: string; isBlocked: boolean }) {
      const options = { params: { path: { handle } } };
      return unwrap(
        isBlocked
          ? api.PUT('/users/{handle}/block', options)
          : api.DELETE('/users/{handle}/block', options),
      );
    },
    onSuccess(_, { handle }) {
      void queryClient.resetQueries({ queryKey: getFollowChoiceKey(handle) });
      // A block changes every list that can contain another user.
      void queryClient.invalidateQueries();
    },
  });
}

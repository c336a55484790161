import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { LocalDate } from '@/core/localDate';
import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';

const USER_CONTENT_RESOURCES = ['posts', 'users', 'listings', 'discover'];

/** Returns a function that reloads the moderation lists and marks `resources` as stale. */
function useQueryInvalidation(resources: string[]): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
    return queryClient.invalidateQueries({ queryKey: ['moderation'] });
  };
}

/** Reloads the list on screen when the user returns to it, since a tab stays mounted. */
export function useRefetchOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: ['moderation'], type: 'active', fetchStatus: 'idle' } as const;
      void queryClient.refetchQueries({ ...filters, stale: true });
    }, [queryClient]),
  );
}

export function useReportCases() {
  const api = useApi();
  return usePagedQuery(['moderation', 'cases'], (cursor) =>
    unwrap(api.GET('/moderation/cases', { params: { query: { cursor } } })),
  );
}

export function useDecideCase(caseId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (decision: Schemas['ReportDecision']) =>
      unwrap(
        api.POST('/moderation/cases/{case_id}/decision', {
          params: { path: { case_id: caseId } },
          body: { decision },
        }),
      ),
    // Also after a failure, since another moderator may have decided the case.
    onSettled: useQueryInvalidation(USER_CONTENT_RESOURCES),
  });
}

export function useSuspendedUsers() {
  const api = useApi();
  return usePagedQuery(['moderation', 'suspensions'], (cursor) =>
    unwrap(api.GET('/moderation/suspensions', { params: { query: { cursor } } })),
  );
}

export function useLiftSuspension(userId: string) {
  const api = useApi();
  const params = { path: { user_id: userId } };
  return useMutation({
    mutationFn: () => unwrap(api.DELETE('/moderation/suspensions/{user_id}', { params })),
    onSuccess: useQueryInvalidation(USER_CONTENT_RESOURCES),
  });
}

export function usePromptCalendar(startDate: LocalDate) {
  const api = useApi();
  return usePagedQuery(['moderation', 'prompts', { startDate }], (date = startDate) =>
    unwrap(api.GET('/moderation/prompts', { params: { query: { date } } })),
  );
}

export function useCalendarPrompt(date: LocalDate) {
  const api = useApi();
  return useQuery({
    queryKey: ['moderation', 'prompts', date],
    queryFn: () => unwrap(api.GET('/moderation/prompts/{date}', { params: { path: { date } } })),
    // The form must not start from the text of an earlier visit.
    gcTime: 0,
  });
}

/** Call `mutate(text)` to set the prompt of `date`, and `mutate(null)` to clear it. */
export function useSetPrompt(date: LocalDate) {
  const api = useApi();
  const params = { path: { date } };
  return useMutation({
    mutationFn: (text: string | null) =>
      unwrap(
        text === null
          ? api.DELETE('/moderation/prompts/{date}', { params })
          : api.PUT('/moderation/prompts/{date}', { params, body: { text } }),
      ),
    onSuccess: useQueryInvalidation(['prompts']),
  });
}

export function useCreateRoom() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['RoomCreateRequest']) =>
      unwrap(api.POST('/moderation/rooms', { body })),
    onSuccess: useQueryInvalidation(['rooms', 'discover']),
  });
}

export function useLoggedActions() {
  const api = useApi();
  return usePagedQuery(['moderation', 'actions'], (cursor) =>
    unwrap(api.GET('/moderation/actions', { params: { query: { cursor } } })),
  );
}

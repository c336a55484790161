import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePollingOptions } from '@/hooks/usePollingOptions';
import { useApi, useSession } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { showErrorToast } from '@/ui/toast';

const LIST_KEY = ['notifications', 'list'];
const UNREAD_COUNT_KEY = ['notifications', 'unread-count'];
const SETTINGS_KEY = ['notifications', 'settings'];
const UNREAD_COUNT_INTERVAL_MS = 30_000;

/** Polls while its screen is in view. It is 0 until a request succeeds. */
export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: () => unwrap(api.GET('/notifications/unread-count')),
    ...usePollingOptions(UNREAD_COUNT_INTERVAL_MS),
  });
  return data?.unread_count ?? 0;
}

/** Loads the inbox and marks it read on the server. New entries stay unread in `data`. */
export function useInbox() {
  const session = useSession();
  const queryClient = useQueryClient();
  const query = usePagedQuery(LIST_KEY, (cursor) =>
    unwrap(session.api.GET('/notifications', { params: { query: { cursor } } })),
  );
  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) =>
      unwrap(session.api.POST('/notifications/read', { body: { until } })),
    onSuccess: () =>
      Promise.allSettled([
        queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
        // An entry may announce a suspension or its end.
        session.reloadAccount(),
      ]),
  });

  const newestUnreadTime = query.data?.find((entry) => entry.read_at === null)?.created_at;
  useEffect(() => {
    if (newestUnreadTime) markRead(newestUnreadTime);
  }, [markRead, newestUnreadTime, query.dataUpdatedAt]);
  // The next visit loads the list again, however soon it is.
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey: LIST_KEY, refetchType: 'none' }),
    [queryClient],
  );
  return query;
}

export function useNotificationSettings() {
  const api = useApi();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => unwrap(api.GET('/notifications/settings')),
  });
}

export function useUpdateNotificationSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: (body: Schemas['PatchedNotificationSettingsRequest']) =>
      unwrap(api.PATCH('/notifications/settings', { body })),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    onError: showErrorToast,
  });
}

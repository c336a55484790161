import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePollingOptions } from '@/hooks/usePollingOptions';
import { useApi } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { unwrap } from '@/services/api/client';

export function useThreads() {
  const api = useApi();
  return usePagedQuery(
    ['threads', 'inbox', 'list'],
    (cursor) => unwrap(api.GET('/threads', { params: { query: { cursor } } })),
    usePollingOptions(),
  );
}

export function useUnreadMessageCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['threads', 'inbox', 'unreadCount'],
    queryFn: () => unwrap(api.GET('/threads/unread-count')),
    ...usePollingOptions(),
  });
  return data?.count ?? 0;
}

export function useThread(threadId: string) {
  const api = useApi();
  const params = { path: { thread_id: threadId } };
  return useQuery({
    queryKey: ['threads', threadId],
    queryFn: () => unwrap(api.GET('/threads/{thread_id}', { params })),
  });
}

export function useCounterparty({ buyer, listing }: Schemas['Thread']): Schemas['UserSummary'] {
  return useAccount().id === buyer.id ? listing.seller : buyer;
}

/** Marks the thread as read up to `number`. After a failure its messages stay unread. */
export function useReadMarker(threadId: string, number: number): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (number === 0) return;
    const params = { path: { thread_id: threadId } };
    unwrap(api.POST('/threads/{thread_id}/read', { params, body: { number } }))
      .then(() => queryClient.invalidateQueries({ queryKey: ['threads', 'inbox'] }))
      .catch(() => undefined);
  }, [api, number, queryClient, threadId]);
}

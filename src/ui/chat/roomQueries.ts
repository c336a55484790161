import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePollingOptions } from '@/hooks/usePollingOptions';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { showErrorToast } from '@/ui/toast';

const PRESENCE_REFRESH_MS = 15_000;

export function useRoom(roomId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['rooms', roomId],
    queryFn: () => unwrap(api.GET('/rooms/{room_id}', { params: { path: { room_id: roomId } } })),
  });
}

export function useAllRooms() {
  const api = useApi();
  return usePagedQuery(['rooms', 'all'], (cursor) =>
    unwrap(api.GET('/rooms', { params: { query: { cursor } } })),
  );
}

export function useJoinedRooms() {
  const api = useApi();
  return usePagedQuery(['rooms', 'joined'], (cursor) =>
    unwrap(api.GET('/rooms', { params: { query: { cursor, is_member: true } } })),
  );
}

export function useRoomMembers(roomId: string, isHere: boolean) {
  const api = useApi();
  const pollingOptions = usePollingOptions(PRESENCE_REFRESH_MS);
  return usePagedQuery(
    ['rooms', roomId, 'members', isHere],
    (cursor) =>
      unwrap(
        api.GET('/rooms/{room_id}/members', {
          params: { path: { room_id: roomId }, query: { cursor, is_here: isHere } },
        }),
      ),
    isHere ? pollingOptions : {},
  );
}

/** Call `mutate(true)` to join and `mutate(false)` to leave. */
export function useSetMembership(roomId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const options = { params: { path: { room_id: roomId } } };
  return useMutation({
    mutationFn: (isMember: boolean) =>
      unwrap(
        isMember
          ? api.PUT('/rooms/{room_id}/membership', options)
          : api.DELETE('/rooms/{room_id}/membership', options),
      ),
    onSuccess: (room) => {
      queryClient.setQueryData(['rooms', room.id], room);
      return queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] === 'rooms' || queryKey[0] === 'discover',
      });
    },
    onError: showErrorToast,
  });
}

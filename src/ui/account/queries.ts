import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useUploadPhoto } from '@/hooks/useUploadPhoto';
import { useApi, useSession } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { unwrap } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import { playHaptic } from '@/ui/haptics';

type HandleAvailability = 'unknown' | 'checking' | 'available' | 'taken';
type AccountChanges = Omit<Schemas['PatchedAccountUpdateRequest'], 'avatar_id'> & {
  avatarUri?: string | null;
};

function getAvailabilityKey(handle: string | null | undefined) {
  return ['handle-availability', handle];
}

/** Asks the server once typing pauses. A null `handle` and a failed request give 'unknown'. */
export function useHandleAvailability(handle: string | null): HandleAvailability {
  const api = useApi();
  const debouncedHandle = useDebouncedValue(handle);
  const { data, isError } = useQuery({
    queryKey: getAvailabilityKey(handle),
    queryFn:
      handle === null
        ? skipToken
        : () => unwrap(api.GET('/account/handle-availability', { params: { query: { handle } } })),
    enabled: handle === debouncedHandle,
  });
  if (handle === null || isError) return 'unknown';
  if (!data) return 'checking';
  return data.available ? 'available' : 'taken';
}

/** Saves changes to the account. A new `avatarUri` is uploaded first, and null removes the avatar. */
export function useUpdateAccount() {
  const session = useSession();
  const account = useAccount();
  const queryClient = useQueryClient();
  const uploadPhoto = useUploadPhoto();

  async function resolveAvatarId(avatarUri: AccountChanges['avatarUri']) {
    if (avatarUri === undefined || avatarUri === account.avatar_url) return undefined;
    return avatarUri === null ? null : (await uploadPhoto(avatarUri)).id;
  }

  return useMutation({
    async mutationFn({ avatarUri, ...changes }: AccountChanges) {
      await session.updateAccount({ ...changes, avatar_id: await resolveAvatarId(avatarUri) });
    },
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ['users'] });
      void queryClient.invalidateQueries({ queryKey: ['posts'] });
    },
    onError(error, { handle }) {
      playHaptic('error');
      if (hasErrorCode(error, 'handle_taken')) {
        queryClient.setQueryData(getAvailabilityKey(handle), { available: false });
      }
    },
  });
}

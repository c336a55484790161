import { useMemo } from 'react';

import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import { useServices } from '@/providers/ServicesProvider';
import { useSession } from '@/providers/SessionProvider';
import { useUserData } from '@/providers/UserProvider';
import type { UserData } from '@/repositories/openUserData';
import { Conversation, type PendingInput } from '@/services/chat/Conversation';

/** A conversation outlives its screen, so it reopens with its messages already loaded. */
const getOpenedConversations = memoizeByIdentity(
  (_userData: UserData) => new Map<string, Conversation>(),
);

export function useConversation(id: string): Conversation {
  const services = useServices();
  const session = useSession();
  const userData = useUserData();
  return useMemo(() => {
    const conversations = getOpenedConversations(userData);
    const { preferences } = userData;
    const preferenceName = `chatInput.${id}`;
    const conversation =
      conversations.get(id) ??
      new Conversation(id, {
        ...services,
        api: session.api,
        readAccessToken: async () => (await services.tokenStore.read())?.access,
        // Any request that meets an expired token refreshes it.
        refreshAccessToken: () => session.reloadAccount(),
        savedInput: preferences.store.getState()[preferenceName] as PendingInput | undefined,
        saveInput: (input) => preferences.set(preferenceName, input),
      });
    conversations.set(id, conversation);
    return conversation;
  }, [id, services, session, userData]);
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import { useServices } from '@/providers/ServicesProvider';
import { useIsOnline, useSession } from '@/providers/SessionProvider';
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

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Loads `conversation`, and keeps a member connected while the screen is in view and online. */
export function useLiveUpdates(conversation: Conversation, isMember: boolean): void {
  const { history } = conversation;
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const hasLoaded = useStore(history.store, ({ messages }) => messages !== null);
  const shouldConnect = isMember && isOnline && hasLoaded && !isInBackground;

  useFocusEffect(useCallback(() => void history.loadNewest(), [history]));
  useFocusEffect(
    useCallback(() => {
      if (isOnline && !hasLoaded) void history.loadNewest();
    }, [hasLoaded, history, isOnline]),
  );
  useFocusEffect(
    useCallback(() => {
      if (!shouldConnect) return;
      conversation.connect();
      return () => conversation.disconnect();
    }, [conversation, shouldConnect]),
  );
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useIsOnline } from '@/providers/SessionProvider';
import type { Conversation } from '@/services/chat/Conversation';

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

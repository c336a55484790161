import { addNetworkStateListener } from 'expo-network';

export interface NetworkMonitor {
  /** Calls `listener` when the phone gains or loses a network. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};

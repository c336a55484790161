import * as SecureStore from 'expo-secure-store';

import type { Schemas } from '@/core/types';

export interface TokenStore {
  read(): Promise<Schemas['TokenPair'] | null>;
  write(tokens: Schemas['TokenPair']): Promise<void>;
  clear(): Promise<void>;
}

const TOKENS_KEY = 'tokens';

export const tokenStore: TokenStore = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY)) ?? 'null'),
  write: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};

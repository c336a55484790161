import * as SecureStore from 'expo-secure-store';

/** One JSON value in the phone's keychain. */
export interface SecureValueStore<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

export function createSecureValueStore<Value>(key: string): SecureValueStore<Value> {
  return {
    read: async () => JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null'),
    write: (value) =>
      SecureStore.setItemAsync(key, JSON.stringify(value), {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    clear: () => SecureStore.deleteItemAsync(key),
  };
}

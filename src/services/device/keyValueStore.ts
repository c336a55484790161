import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/db/keyValueStore';

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getValues: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  setValues: (entries) => AsyncStorage.multiSet(entries),
  removeValues: (keys) => AsyncStorage.multiRemove(keys),
};

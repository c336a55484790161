import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useUserData } from '@/providers/UserProvider';

/** State that survives a restart and is removed at sign-out. `Value` must be plain JSON. */
export function usePreference<Value>(
  name: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const { preferences } = useUserData();
  const storedValue = useStore(preferences.store, (values) => values[name] as Value | undefined);
  const setValue = useCallback((value: Value) => preferences.set(name, value), [name, preferences]);
  return [storedValue ?? defaultValue, setValue];
}

import { useIsFocused } from 'expo-router';

const DEFAULT_INTERVAL_MS = 20_000;

/** Returns the options of a query that is polled, and that pauses while its screen is hidden. */
export function usePollingOptions(intervalMs = DEFAULT_INTERVAL_MS) {
  return { enabled: useIsFocused(), refetchInterval: intervalMs };
}

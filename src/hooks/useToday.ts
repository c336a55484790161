import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type LocalDate, toLocalDate } from '@/core/localDate';

const MINUTE_MS = 60_000;

/** Calls `onChange` at each full minute, since no event reports a change of time zone. */
function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleCheck = () => {
    timer = setTimeout(
      () => {
        scheduleCheck();
        onChange();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  scheduleCheck();
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** Returns the phone's calendar day. The component renders again when that day changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
}

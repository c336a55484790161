import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts down to `deadlineMs` by the clock, so that time spent in another app counts. */
export function useSecondsUntil(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const secondCount = Math.max(0, Math.round((deadlineMs - nowMs) / 1000));
  const isRunning = secondCount > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondCount;
}

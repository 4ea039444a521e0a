import { useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MS = 1000;

// One long timeout would fire late, because timers pause while the phone sleeps.
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Re-renders once, when the ISO 8601 `instant` passes. */
export function useHasPassed(instant: string): boolean {
  return useSyncExternalStore(subscribeToClock, () => Date.parse(instant) <= Date.now());
}

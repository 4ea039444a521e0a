import { onTestFinished, vi } from 'vitest';

/** Sets the clock of the application, but not PostgreSQL's, until the test ends. */
export function setSystemTime(time) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(time), shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
}

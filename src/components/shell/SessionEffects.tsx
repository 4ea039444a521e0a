import type { ReactNode } from 'react';

/** Runs the subscriptions that last for the whole session, whichever screen is open. */
export function SessionEffects(): ReactNode {
  return null;
}

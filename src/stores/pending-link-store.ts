import { createPersistedStore } from './create-persisted-store';

/** The route to open after sign-in. Persisted because the system can end the app while the user reads the code. */
export const usePendingLinkStore = createPersistedStore<{ path: string | null }>('pending-link', {
  path: null,
});

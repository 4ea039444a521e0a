import { createPersistedStore } from './create-persisted-store';

/** The account that the phone's drafts and cache belong to. It outlives a session that the server ended. */
export const useLastUserStore = createPersistedStore<{ userId: string | null }>('last-user', {
  userId: null,
});

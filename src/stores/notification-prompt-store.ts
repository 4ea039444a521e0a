import { createPersistedStore } from './create-persisted-store';

/** Android reports the same permission before the first request and after the first refusal. */
export const useNotificationPromptStore = createPersistedStore('notification-prompt', { wasShown: false });

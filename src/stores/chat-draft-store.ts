import { createPersistedStore } from './create-persisted-store';

/** The unsent text of each chat, by match id. */
export const useChatDraftStore = createPersistedStore<Record<string, string | undefined>>('chat-drafts', {});

export function setChatDraft(matchId: string, text: string): void {
  // JSON omits an undefined value, so an empty draft leaves storage.
  useChatDraftStore.setState({ [matchId]: text || undefined });
}

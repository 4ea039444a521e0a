import { create } from 'zustand';

/** `matchId` identifies the chat on the focused screen; `null` on any other screen. */
export const useOpenChatStore = create<{ matchId: string | null }>(() => ({ matchId: null }));

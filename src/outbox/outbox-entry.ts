import type { ApiError } from '@/services/api-error';
import type { Match, Message, SwipeAction } from '@/types/api';

export type OutboxOperation =
  | { kind: 'swipe'; chickenId: string; action: SwipeAction }
  | { kind: 'undoPass'; chickenId: string }
  | { kind: 'text'; matchId: string; body: string }
  /** `fileName` is a result of `FileAdapter.storeFile`. */
  | { kind: 'image'; matchId: string; fileName: string; width: number; height: number };

export type OutboxEntry = OutboxOperation & {
  /** Sent with every attempt, so that the server applies the operation once. */
  clientId: string;
  /** When the user queued or last retried it, in epoch milliseconds. */
  queuedAt: number;
  /** Set when the operation failed permanently. The entry then waits for the user and blocks no other. */
  rejectionCode?: ApiError['code'];
};

export type MessageEntry = Extract<OutboxEntry, { kind: 'text' | 'image' }>;

export function isMessageEntry(entry: OutboxEntry): entry is MessageEntry {
  return entry.kind === 'text' || entry.kind === 'image';
}

export function selectMessageEntries(entries: OutboxEntry[], matchId: string): MessageEntry[] {
  return entries.filter(isMessageEntry).filter((entry) => entry.matchId === matchId);
}

/** What the server returned for an entry: the stored message, or the match that a like completed. */
export interface SendResult {
  message?: Message;
  match?: Match;
  /** Only for a swipe or an undo. A rejected message stays in the queue. */
  isRejected?: boolean;
}

import type { QueryKey } from '@tanstack/react-query';
import { getSession } from '@/stores/session-store';
import type { Match, Message, Viewing } from '@/types/api';
import { findCachedMatch, refreshMatch, updateCachedMatch } from '../matches/match-cache';
import { applyMessage } from '../matches/match-updates';
import { applyLiveUpdate, invalidateLiveQueries } from '../query/live-updates';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { addMessages, applyViewing, type ChatHistory, filterBySender } from './chat-history';

export const getHistoryKey = (matchId: string): QueryKey => [...queryKeys.messages, matchId];

export function getCachedHistory(matchId: string): ChatHistory | undefined {
  return queryClient.getQueryData(getHistoryKey(matchId));
}

export function updateCachedHistory(matchId: string, update: (history: ChatHistory) => ChatHistory): void {
  applyLiveUpdate(getHistoryKey(matchId), update);
}

/** Stores a message from a response or an event in its chat and in its match. */
export function cacheMessage(message: Message): void {
  updateCachedHistory(message.matchId, (history) => addMessages(history, [message]));

  const match = findCachedMatch(message.matchId);
  if (match) updateCachedMatch(match, (cached) => applyMessage(cached, message));
  // After a gap, only the server knows the unread count.
  if (!match || message.sequence > match.lastSequence + 1) refreshMatch(message.matchId);
}

/** Stores a viewing from a response or an event, unless the chat has a later version of it. */
export function cacheViewing(viewing: Viewing): void {
  const { id, matchId } = viewing;
  updateCachedHistory(matchId, (history) => applyViewing(history, viewing));

  // The update may have overtaken its message, which would then arrive with the earlier status.
  const isLoaded = getCachedHistory(matchId)?.messages.some((message) => message.viewing?.id === id);
  if (!isLoaded) invalidateLiveQueries(getHistoryKey(matchId));
}

export function removeDeletedUserMessages({ id, otherUser }: Match): void {
  if (!otherUser) updateCachedHistory(id, (history) => filterBySender(history, getSession()?.userId));
}

import type { FetchQueryOptions } from '@tanstack/react-query';
import { getMessagePage } from '@/services/messages-service';
import type { Message } from '@/types/api';
import { findCachedMatch } from '../matches/match-cache';
import { PERSIST_ALL } from '../query/query-persistence';
import { addMessages, type ChatHistory, findOpenViewingMessage } from './chat-history';
import { getCachedHistory, getHistoryKey } from './message-cache';

const MAX_CATCH_UP_PAGE_COUNT = 6;

/** Returns the messages that are missing or may have changed; `undefined` if they exceed the page limit. */
async function fetchMissedMessages(matchId: string, history: ChatHistory): Promise<Message[] | undefined> {
  const openViewingSequence = findOpenViewingMessage(history)?.sequence ?? Infinity;
  const afterSequence = Math.min(history.syncedSequence, openViewingSequence - 1);
  const messages: Message[] = [];
  let cursor: string | undefined;
  for (let pageCount = 0; pageCount < MAX_CATCH_UP_PAGE_COUNT; pageCount += 1) {
    const page = await getMessagePage(matchId, { afterSequence, cursor });
    messages.push(...page.items);
    if (!page.nextCursor) return messages;
    cursor = page.nextCursor;
  }
  return undefined;
}

/** Completes the cached history. Without one, or when it is far behind, starts again from the newest page. */
async function fetchHistory(matchId: string): Promise<ChatHistory> {
  // Read before the requests: a sequence up to this one that they omit belongs to a deleted user's message.
  const knownSequence = findCachedMatch(matchId)?.lastSequence ?? 0;
  const cachedHistory = getCachedHistory(matchId);
  // Removing a deleted user's messages can leave none from which to load the older ones.
  const canContinue = cachedHistory && (cachedHistory.messages.length > 0 || !cachedHistory.hasOlderMessages);
  const missedMessages = canContinue && (await fetchMissedMessages(matchId, cachedHistory));

  if (cachedHistory && missedMessages) {
    const history = getCachedHistory(matchId) ?? cachedHistory;
    const syncedSequence = Math.max(
      history.syncedSequence,
      knownSequence,
      missedMessages.at(-1)?.sequence ?? 0,
    );
    if (missedMessages.length === 0 && syncedSequence === history.syncedSequence) return history;
    return addMessages({ ...history, syncedSequence }, missedMessages);
  }

  const { items, nextCursor } = await getMessagePage(matchId);
  const syncedSequence = Math.max(knownSequence, items[0]?.sequence ?? 0);
  return addMessages({ messages: [], syncedSequence, hasOlderMessages: nextCursor !== null }, items);
}

export function getHistoryQueryOptions(matchId: string): FetchQueryOptions<ChatHistory> {
  return {
    queryKey: getHistoryKey(matchId),
    queryFn: () => fetchHistory(matchId),
    staleTime: 0,
    // Structural sharing compares by index, so loading older messages would copy every message.
    structuralSharing: false,
    ...PERSIST_ALL,
  };
}

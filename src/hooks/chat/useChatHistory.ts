import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getMessagePage } from '@/services/messages-service';
import type { Match, MessagePage } from '@/types/api';
import { addMessages, type ChatHistory, EMPTY_HISTORY, trimHistory } from './chat-history';
import { getHistoryQueryOptions } from './history-query';
import { SYNC_RETRY_DELAY_MS } from './history-sync';
import { removeDeletedUserMessages, updateCachedHistory } from './message-cache';

/** The messages of an open chat. It catches up on mount, in the foreground, and when `match` is ahead. */
export function useChatHistory(match: Match): UseQueryResult<ChatHistory> {
  const isBehindMatch = (history?: ChatHistory): boolean =>
    history !== undefined && history.syncedSequence < match.lastSequence;
  const query = useQuery({
    ...getHistoryQueryOptions(match.id),
    initialData: match.lastSequence === 0 ? EMPTY_HISTORY : undefined,
    refetchInterval: ({ state }) => isBehindMatch(state.data) && SYNC_RETRY_DELAY_MS,
  });
  const { refetch } = query;
  const isBehind = isBehindMatch(query.data);

  useEffect(() => {
    if (isBehind) void refetch({ cancelRefetch: false });
  }, [isBehind, refetch]);
  useEffect(() => removeDeletedUserMessages(match), [match]);
  useEffect(() => () => updateCachedHistory(match.id, trimHistory), [match.id]);

  return query;
}

/** Loads the page before the given sequence, which is that of the oldest loaded message. */
export function useLoadOlderMessages(matchId: string): UseMutationResult<MessagePage, Error, number> {
  return useMutation({
    mutationFn: (beforeSequence) => getMessagePage(matchId, { beforeSequence }),
    meta: { isErrorShownByCaller: true },
    onSuccess: ({ items, nextCursor }, beforeSequence) =>
      updateCachedHistory(matchId, (history) =>
        // A history that was trimmed or restarted during the request no longer adjoins the page.
        history.messages[0]?.sequence === beforeSequence
          ? addMessages({ ...history, hasOlderMessages: nextCursor !== null }, items)
          : history,
      ),
  });
}

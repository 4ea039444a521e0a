import type { Match } from '@/types/api';
import { applyLiveUpdate } from '../query/live-updates';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { type ChatHistory, findOpenViewingMessage, trimHistory } from './chat-history';
import { getHistoryQueryOptions } from './history-query';
import { getHistoryKey, removeDeletedUserMessages } from './message-cache';

export const SYNC_RETRY_DELAY_MS = 5000;

function isHistorySynced(match: Match): boolean {
  const state = queryClient.getQueryState<ChatHistory>(getHistoryKey(match.id));
  if (!state?.data || state.data.syncedSequence < match.lastSequence) return false;
  // A viewing changes without a new sequence. A restart and a reconnect invalidate the history.
  return !(state.isInvalidated && findOpenViewingMessage(state.data));
}

/** Updates the offline copy of a chat, with no request if it is current. Resolves with whether it is now. */
export async function syncHistory(match: Match): Promise<boolean> {
  removeDeletedUserMessages(match);
  if (!isHistorySynced(match)) await queryClient.prefetchQuery(getHistoryQueryOptions(match.id));
  return isHistorySynced(match);
}

/** Keeps only the last messages of each chat that is not on screen. */
export function trimClosedHistories(): void {
  const queries = queryClient.getQueryCache().findAll({ queryKey: queryKeys.messages, type: 'inactive' });
  for (const { queryKey } of queries) applyLiveUpdate(queryKey, trimHistory);
}

import { useEffect, useRef, useState } from 'react';
import type { Match } from '@/types/api';
import { useMatchList } from '../matches/useMatchList';
import { usePagedItems } from '../query/usePagedQuery';
import { usePrefetchPages } from '../query/usePrefetchPages';
import { useSessionServices, useSocketEvent } from '../session/session-services';
import { useIsConnected } from '../session/useIsConnected';
import { SYNC_RETRY_DELAY_MS, syncHistory, trimClosedHistories } from './history-sync';

/** Downloads each chat for offline use, one at a time, and reports its messages as delivered. */
export function useChatSync(): void {
  const { connection } = useSessionServices();
  const isConnected = useIsConnected();
  const conversations = useMatchList('conversation');
  const matches = usePagedItems(conversations);
  const reportedSequences = useRef(new Map<string, number>());
  const pageCount = conversations.data?.pages.length ?? 0;
  const [syncedPageCount, setSyncedPageCount] = useState(0);
  // The next page waits for the loaded chats, which leaves most of a weak network to the screens.
  usePrefetchPages(conversations, syncedPageCount + 1);
  // New matches open offline too, even if the Matches tab was never shown.
  useMatchList('new');

  // A receipt that was emitted just before the disconnect may be lost.
  useSocketEvent('disconnect', () => reportedSequences.current.clear());

  useEffect(() => {
    if (!isConnected) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout>;

    function reportDelivery({ id: matchId, lastMessage, lastSequence, unreadCount }: Match): void {
      if (!lastMessage || unreadCount === 0 || reportedSequences.current.get(matchId) === lastSequence)
        return;
      reportedSequences.current.set(matchId, lastSequence);
      connection.emitEvent('message:delivered', { matchId, messageId: lastMessage.id });
    }

    async function syncChats(pendingMatches: Match[]): Promise<void> {
      const failedMatches: Match[] = [];
      for (const match of pendingMatches) {
        const isSynced = await syncHistory(match);
        if (isCancelled) return;
        if (isSynced) reportDelivery(match);
        else failedMatches.push(match);
      }
      setSyncedPageCount(pageCount);
      if (failedMatches.length > 0)
        retryTimer = setTimeout(() => syncChats(failedMatches), SYNC_RETRY_DELAY_MS);
    }

    trimClosedHistories();
    void syncChats(matches);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [connection, isConnected, matches, pageCount]);
}

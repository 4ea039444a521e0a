import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import type { OutboxEntry } from '@/outbox/outbox-entry';
import { pruneSwipes, recordSwipe, useSwipeStore } from '@/stores/swipe-store';
import type { SwipeAction } from '@/types/api';
import { getCachedCardIds } from '../discover/discover-cache';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { useSessionServices } from '../session/session-services';

/** A swipe is settled once the server has it, and no cached page or response in flight can hold its card. */
function pruneSettledSwipes(entries: OutboxEntry[]): void {
  if (queryClient.isFetching({ queryKey: queryKeys.discover }) > 0) return;
  const queuedIds = entries.flatMap((entry) => (entry.kind === 'swipe' ? [entry.chickenId] : []));
  pruneSwipes(new Set([...queuedIds, ...getCachedCardIds()]));
}

/** Returns the function that likes or passes a chicken. Its card leaves the stack at once, offline too. */
export function useSwipe(): (chickenId: string, action: SwipeAction) => void {
  const { outbox } = useSessionServices();
  return useCallback(
    (chickenId, action) => {
      if (action === 'like') void impactAsync(ImpactFeedbackStyle.Medium);
      void outbox.enqueueOperation({ kind: 'swipe', chickenId, action });
      recordSwipe(chickenId, action);
      pruneSettledSwipes(outbox.store.getState().entries);
    },
    [outbox],
  );
}

/** Includes a like that is newer than `chicken`, such as one that waits in the outbox. */
export function useIsLiked(chicken: { id: string; isLiked?: boolean }): boolean {
  const isLikedLocally = useSwipeStore(({ swipes }) =>
    swipes.some(({ chickenId, action }) => chickenId === chicken.id && action === 'like'),
  );
  return chicken.isLiked || isLikedLocally;
}

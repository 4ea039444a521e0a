import { removeSwipes } from '@/stores/swipe-store';
import { removeCachedCard } from '../discover/discover-cache';
import { useOutboxResult } from '../session/session-services';

/** A rejected swipe is for an unavailable chicken, which must show as unswiped if it becomes available again. */
export function useRevertRejectedSwipes(): void {
  useOutboxResult((entry, { isRejected }) => {
    if (entry.kind !== 'swipe' || !isRejected) return;
    removeCachedCard(entry.chickenId);
    removeSwipes(({ chickenId }) => chickenId === entry.chickenId);
  });
}

import { useEffect, useState } from 'react';
import { removeSwipes, useSwipeStore } from '@/stores/swipe-store';
import { useSessionServices } from '../session/session-services';

const UNDO_WINDOW_MS = 5000;

/** Returns the undo function while the newest swipe is a pass of `chickenId` that is under 5 s old. */
export function useUndoPass(chickenId: string | undefined): (() => void) | undefined {
  const { outbox } = useSessionServices();
  const newestSwipe = useSwipeStore((state) => state.swipes[0]);
  const [expiredSwipe, setExpiredSwipe] = useState<typeof newestSwipe>();
  const pass =
    newestSwipe?.action === 'pass' && newestSwipe.chickenId === chickenId ? newestSwipe : undefined;

  useEffect(() => {
    if (!pass) return;
    const timer = setTimeout(() => setExpiredSwipe(pass), pass.swipedAt + UNDO_WINDOW_MS - Date.now());
    return () => clearTimeout(timer);
  }, [pass]);

  if (!pass || pass === expiredSwipe) return undefined;
  return () => {
    void outbox.enqueueOperation({ kind: 'undoPass', chickenId: pass.chickenId });
    removeSwipes((swipe) => swipe === pass);
  };
}

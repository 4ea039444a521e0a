import { useEffect, useRef, useState } from 'react';
import type { Match } from '@/types/api';
import { useSessionServices, useSocketEvent } from '../session/session-services';

const TYPING_EVENT_INTERVAL_MS = 2500;
const TYPING_TIMEOUT_MS = 4000;

/** Returns the function to call on each keystroke. It throttles the events. */
export function useReportTyping(matchId: string): () => void {
  const { connection } = useSessionServices();
  const reportedAt = useRef(0);
  return () => {
    if (Date.now() - reportedAt.current < TYPING_EVENT_INTERVAL_MS) return;
    reportedAt.current = Date.now();
    connection.emitEvent('chat:typing', { matchId });
  };
}

export function useIsOtherUserTyping(match: Match): boolean {
  const [typedAt, setTypedAt] = useState<number | null>(null);

  useSocketEvent('chat:typing', ({ matchId }) => {
    if (matchId === match.id) setTypedAt(Date.now());
  });
  useSocketEvent('message:new', ({ senderId }) => {
    if (senderId === match.otherUser?.id) setTypedAt(null);
  });
  useEffect(() => {
    if (typedAt === null) return;
    const timer = setTimeout(() => setTypedAt(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typedAt]);

  return typedAt !== null;
}

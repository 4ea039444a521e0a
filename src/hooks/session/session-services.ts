import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Outbox, SentListener } from '@/outbox/outbox';
import type { OutboxEntry } from '@/outbox/outbox-entry';
import type { RealtimeConnection, SocketEvents } from '@/services/socket';

/** The objects that live as long as an active user is signed in. */
export interface SessionServices {
  connection: RealtimeConnection;
  outbox: Outbox;
}

export const SessionServicesContext = createContext<SessionServices | null>(null);

export function useSessionServices(): SessionServices {
  const services = use(SessionServicesContext);
  if (!services) throw new Error('useSessionServices() was called outside SessionServicesContext');
  return services;
}

export function useSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  listener: (payload: SocketEvents[Event]) => void,
): void {
  const { connection } = useSessionServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => connection.addListener(event, (payload) => handleEvent(payload)), [connection, event]);
}

/** Calls `listener` with the server's result for each entry that the outbox has sent. */
export function useOutboxResult(listener: SentListener): void {
  const { outbox } = useSessionServices();
  const handleResult = useEffectEvent(listener);
  useEffect(() => outbox.addSentListener((entry, result) => handleResult(entry, result)), [outbox]);
}

/** Re-renders only when the selection changes, compared shallowly. */
export function useOutboxEntries<Selection>(select: (entries: OutboxEntry[]) => Selection): Selection {
  const { outbox } = useSessionServices();
  return useStore(
    outbox.store,
    useShallow((state) => select(state.entries)),
  );
}

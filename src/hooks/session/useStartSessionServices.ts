import { useEffect, useState } from 'react';
import { EntrySender } from '@/outbox/entry-sender';
import { Outbox } from '@/outbox/outbox';
import { createOutboxStorage } from '@/outbox/outbox-storage';
import { RealtimeConnection } from '@/services/socket';
import { useIsInForeground, useIsOnline } from '../query/app-status';
import type { SessionServices } from './session-services';

function createSessionServices(userId: string): SessionServices {
  const connection = new RealtimeConnection();
  const sender = new EntrySender(connection);
  const outbox = new Outbox(createOutboxStorage(userId), (entry, signal) => sender.sendEntry(entry, signal));
  connection.addListener('connect', () => void outbox.flushEntries());
  return { connection, outbox };
}

/** Runs the socket and the outbox of `userId` while the calling component is mounted. */
export function useStartSessionServices(userId: string): SessionServices {
  const [services] = useState(() => createSessionServices(userId));
  const { connection, outbox } = services;
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    outbox.start();
    return () => outbox.stop();
  }, [outbox]);

  // Following the network state replaces a dead socket at once, without the ping timeout and the backoff.
  useEffect(() => {
    if (!isOnline) return;
    connection.open();
    return () => connection.close();
  }, [connection, isOnline]);

  useEffect(() => {
    if (isOnline && isInForeground) void outbox.flushEntries();
  }, [outbox, isOnline, isInForeground]);

  return services;
}

import { use } from 'react';
import { isMessageEntry } from '@/outbox/outbox-entry';
import { createOutboxStorage } from '@/outbox/outbox-storage';
import { SessionServicesContext } from '../session/session-services';
import { useUserId } from './useAccount';

/** The returned function reads the storage for a suspended user, whose outbox does not run. */
export function useCountUnsentMessages(): () => Promise<number> {
  const outbox = use(SessionServicesContext)?.outbox;
  const userId = useUserId();
  return async () => {
    if (!userId) return 0;
    const entries = outbox?.store.getState().entries ?? (await createOutboxStorage(userId).loadEntries());
    return entries.filter(isMessageEntry).length;
  };
}

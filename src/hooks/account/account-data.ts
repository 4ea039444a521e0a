import { Image } from 'expo-image';
import { getDevice } from '@/device/device';
import { createOutboxStorage } from '@/outbox/outbox-storage';
import { resetAccountStores } from '@/stores/persisted-stores';
import { useSessionStore } from '@/stores/session-store';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/** Clears what one account must never see of another: cached server data, drafts and filters. */
export function clearAccountState(): void {
  resetAccountStores();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.appConfig[0] });
}

async function removeAccountData(userId: string): Promise<void> {
  clearAccountState();
  const { files, downloads } = getDevice();
  await Promise.all([
    createOutboxStorage(userId).saveEntries([]),
    files.deleteAllStoredFiles(),
    downloads.deleteArchives(),
    Image.clearDiskCache(),
  ]);
}

/**
 * Removes the account's data from the phone when the user or the server ends its session.
 * Returns the function that unsubscribes.
 */
export function removeDataOnSessionEnd(): () => void {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session || !previousSession) return;
    removeAccountData(previousSession.userId).catch((error: unknown) =>
      console.warn('Removing the account data failed', error),
    );
  });
}

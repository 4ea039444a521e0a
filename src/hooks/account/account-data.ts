import { Image } from 'expo-image';
import { getDevice } from '@/device/device';
import { createOutboxStorage } from '@/outbox/outbox-storage';
import { resetAccountStores } from '@/stores/persisted-stores';
import { endSession, getSession } from '@/stores/session-store';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/** Clears what one account must never see of another: cached server data, drafts and filters. */
export function clearAccountState(): void {
  resetAccountStores();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.appConfig[0] });
}

/** Ends the session and removes the account's data from the phone, the outbox and cached photos included. */
export async function removeAccountFromPhone(): Promise<void> {
  const session = getSession();
  endSession();
  clearAccountState();
  if (session) await createOutboxStorage(session.userId).saveEntries([]);
  const { files, downloads } = getDevice();
  await Promise.all([files.deleteAllStoredFiles(), downloads.deleteArchives(), Image.clearDiskCache()]);
}

import { getDevice } from '@/device/device';
import type { MessageEntry } from '@/outbox/outbox-entry';
import { useUploadProgress } from '@/stores/upload-progress-store';
import { useSessionServices } from '../session/session-services';
import { useHasPassed } from '../useHasPassed';

const SEND_TIMEOUT_MS = 30_000;

interface UnsentMessage {
  /** The outbox still resends a `failed` message by itself; a `rejected` one waits for the user. */
  status: 'pending' | 'failed' | 'rejected';
  retryMessage: () => void;
  deleteMessage: () => Promise<void>;
}

export function useUnsentMessage(entry: MessageEntry): UnsentMessage {
  const { outbox } = useSessionServices();
  const isUploading = useUploadProgress(entry.clientId) > 0;
  const hasTimedOut = useHasPassed(new Date(entry.queuedAt + SEND_TIMEOUT_MS).toISOString());
  // On a slow network, a running upload outlasts the timeout without having failed.
  const queuedStatus = hasTimedOut && !isUploading ? 'failed' : 'pending';

  return {
    status: entry.rejectionCode ? 'rejected' : queuedStatus,
    retryMessage: () => void outbox.retryEntry(entry.clientId),
    deleteMessage: async () => {
      await outbox.removeEntry(entry.clientId);
      void outbox.flushEntries();
      if (entry.kind === 'image') await getDevice().files.deleteStoredFile(entry.fileName);
    },
  };
}

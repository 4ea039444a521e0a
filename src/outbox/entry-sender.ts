import { getDevice } from '@/device/device';
import { hasErrorCode } from '@/services/api-error';
import { uploadMedia } from '@/services/media-service';
import type { RealtimeConnection } from '@/services/socket';
import { createSwipe, deletePass } from '@/services/swipes-service';
import { setUploadProgress } from '@/stores/upload-progress-store';
import type { Message } from '@/types/api';
import type { OutboxEntry, SendResult } from './outbox-entry';

type ImageEntry = Extract<OutboxEntry, { kind: 'image' }>;

/** Turns an outbox entry into its API call. */
export class EntrySender {
  /** The finished upload of each image entry, by `clientId`, so that a resend does not upload it again. */
  private readonly mediaIds = new Map<string, string>();

  constructor(private readonly connection: RealtimeConnection) {}

  /** `signal` aborts the upload of an image. */
  async sendEntry(entry: OutboxEntry, signal?: AbortSignal): Promise<SendResult> {
    const { clientId } = entry;
    switch (entry.kind) {
      case 'swipe':
        return createSwipe({ clientId, chickenId: entry.chickenId, action: entry.action });
      case 'undoPass':
        await deletePass(entry.chickenId);
        return {};
      case 'text': {
        const { kind, matchId, body } = entry;
        return { message: await this.connection.sendMessage({ kind, matchId, clientId, body }) };
      }
      case 'image':
        return { message: await this.sendImage(entry, signal).finally(() => setUploadProgress(clientId, 0)) };
    }
  }

  private async sendImage(entry: ImageEntry, signal?: AbortSignal): Promise<Message> {
    const { kind, matchId, clientId } = entry;
    const earlierMediaId = this.mediaIds.get(clientId);
    const mediaId = earlierMediaId ?? (await this.uploadImage(entry, signal));
    try {
      return await this.connection.sendMessage({ kind, matchId, clientId, mediaId });
    } catch (error) {
      if (!earlierMediaId || !hasErrorCode(error, 'media_unavailable')) throw error;
      // The server removes an upload that stays unattached for 24 hours.
      this.mediaIds.delete(clientId);
      return this.sendImage(entry, signal);
    }
  }

  private async uploadImage({ clientId, fileName }: ImageEntry, signal?: AbortSignal): Promise<string> {
    const media = await uploadMedia(
      getDevice().files.getStoredFileUri(fileName),
      { kind: 'photo', purpose: 'message' },
      { signal, onProgress: (fraction) => setUploadProgress(clientId, fraction) },
    );
    this.mediaIds.set(clientId, media.id);
    return media.id;
  }
}

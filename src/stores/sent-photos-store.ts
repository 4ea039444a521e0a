import { getDevice } from '@/device/device';
import { createPersistedStore } from './create-persisted-store';

const MAX_SENT_PHOTO_COUNT = 30;

interface SentPhoto {
  clientId: string;
  fileName: string;
}

/** The stored files of the last photos sent in chats, newest first, so that the sender does not download them. */
export const useSentPhotosStore = createPersistedStore<{ photos: SentPhoto[] }>('sent-photos', {
  photos: [],
});

/** Deletes the files of the photos that exceed `MAX_SENT_PHOTO_COUNT`. */
export function addSentPhoto({ clientId, fileName }: SentPhoto): void {
  removeSentPhoto(clientId);
  const photos = [{ clientId, fileName }, ...useSentPhotosStore.getState().photos];
  useSentPhotosStore.setState({ photos: photos.slice(0, MAX_SENT_PHOTO_COUNT) });
  for (const photo of photos.slice(MAX_SENT_PHOTO_COUNT)) {
    void getDevice().files.deleteStoredFile(photo.fileName);
  }
}

export function removeSentPhoto(clientId: string): void {
  useSentPhotosStore.setState(({ photos }) => ({
    photos: photos.filter((photo) => photo.clientId !== clientId),
  }));
}

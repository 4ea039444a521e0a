import { randomUUID } from 'expo-crypto';
import { getDevice } from '@/device/device';
import { setUploadProgress } from '@/stores/upload-progress-store';
import type { Media, MediaKind } from '@/types/api';
import type { PreparedFile } from '@/utils/media/prepare-file';
import { uploadMedia } from './media-service';

/** The names of files in `Device.files`. */
export interface StoredFiles {
  /** The photo, or the poster frame of a video. */
  image: string;
  video?: string;
}

/** A photo or a video in the editor. It is pending while it has neither `media` nor `error`. */
export interface UploadItem {
  key: string;
  kind: MediaKind;
  /** Absent for media that an earlier save attached. */
  files?: StoredFiles;
  media?: Media;
  error?: { message: string; isRetryable: boolean };
}

export const isPendingItem = ({ media, error }: UploadItem): boolean => !media && !error;

export const isUploadedPhoto = ({ kind, media }: UploadItem): boolean => kind === 'photo' && Boolean(media);

export function countItems(items: UploadItem[], kind: MediaKind): number {
  return items.filter((item) => item.kind === kind).length;
}

export function findCoverItem(items: UploadItem[]): UploadItem | undefined {
  return items.find(({ kind, error }) => kind === 'photo' && !error);
}

export function toUploadItem(media: Media): UploadItem {
  return { key: media.id, kind: media.kind, media };
}

export async function createUploadItem(file: PreparedFile): Promise<UploadItem> {
  const { storeFile } = getDevice().files;
  const files =
    file.kind === 'photo'
      ? { image: await storeFile(file.uri) }
      : { image: await storeFile(file.posterUri), video: await storeFile(file.uri) };
  return { key: randomUUID(), kind: file.kind, files };
}

export function deleteItemFiles({ files }: UploadItem): void {
  for (const fileName of [files?.image, files?.video]) {
    if (fileName) void getDevice().files.deleteStoredFile(fileName);
  }
}

export async function uploadStoredFiles(
  uploadKey: string,
  { image, video }: StoredFiles,
  signal: AbortSignal,
): Promise<Media> {
  const { getStoredFileUri } = getDevice().files;
  const onProgress = (fraction: number): void => setUploadProgress(uploadKey, fraction);
  onProgress(0);

  const photo = await uploadMedia(
    getStoredFileUri(image),
    { kind: 'photo', purpose: 'chicken' },
    { signal, onProgress: video ? undefined : onProgress },
  );
  if (!video) return photo;
  return uploadMedia(
    getStoredFileUri(video),
    { kind: 'video', purpose: 'chicken', posterMediaId: photo.id },
    { signal, onProgress },
  );
}

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LIMITS } from '@/constants/limits';
import { getDevice } from '@/device/device';
import type { Size, SourceFile, SourcePhoto } from '@/device/media';
import { type Crop, roundCrop } from './crop';

const PHOTO_QUALITY = 0.85;
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

/** A temporary file that is ready to upload. */
export type PreparedFile =
  ({ kind: 'photo'; uri: string } & Size) | { kind: 'video'; uri: string; posterUri: string };

async function preparePhoto(photo: SourcePhoto, crop?: Crop): Promise<PreparedFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  const pixelCrop = crop && roundCrop(crop, photo);
  if (pixelCrop) context.crop(pixelCrop);

  const { width, height } = pixelCrop ?? photo;
  if (Math.max(width, height) > LIMITS.photoMaxSidePx) {
    context.resize(width > height ? { width: LIMITS.photoMaxSidePx } : { height: LIMITS.photoMaxSidePx });
  }

  // JPEG would turn transparent pixels black. WebP keeps them, and the server flattens them on white.
  const format = MIME_TYPES_WITH_ALPHA.includes(photo.mimeType ?? '') ? SaveFormat.WEBP : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format, compress: PHOTO_QUALITY });
  // The native bitmaps would otherwise stay in memory until the next garbage collection.
  image.release();
  context.release();
  return { kind: 'photo', uri: result.uri, width: result.width, height: result.height };
}

/** Crops, reduces and converts a photo, or extracts the poster frame of a video. */
export async function prepareFile(file: SourceFile, crop?: Crop): Promise<PreparedFile> {
  if (file.kind === 'photo') return preparePhoto(file, crop);
  return { kind: 'video', uri: file.uri, posterUri: await getDevice().media.extractPosterFrame(file.uri) };
}

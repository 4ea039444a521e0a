import type { Size } from '@/device/media';

/** A rectangle in the pixels of a photo. */
export interface Crop extends Size {
  originX: number;
  originY: number;
}

const MAX_ZOOM = 4;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Returns the largest size of `aspectRatio` (width / height) that fits in `bounds`. */
export function fitSize(bounds: Size, aspectRatio: number): Size {
  'worklet';
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export function getCenterCrop(photo: Size, aspectRatio: number): Crop {
  const { width, height } = fitSize(photo, aspectRatio);
  return { originX: (photo.width - width) / 2, originY: (photo.height - height) / 2, width, height };
}

/** Moves `crop` by a distance in photo pixels, up to the edges of `photo`. */
export function moveCrop(crop: Crop, photo: Size, deltaX: number, deltaY: number): Crop {
  'worklet';
  return {
    originX: clampValue(crop.originX + deltaX, 0, photo.width - crop.width),
    originY: clampValue(crop.originY + deltaY, 0, photo.height - crop.height),
    width: crop.width,
    height: crop.height,
  };
}

/** Zooms around the center of `crop`. A `factor` above 1 zooms in. */
export function zoomCrop(crop: Crop, photo: Size, factor: number): Crop {
  'worklet';
  const aspectRatio = crop.width / crop.height;
  const maxWidth = fitSize(photo, aspectRatio).width;
  const width = clampValue(crop.width / factor, maxWidth / MAX_ZOOM, maxWidth);
  const height = width / aspectRatio;
  const resizedCrop = { originX: crop.originX, originY: crop.originY, width, height };
  return moveCrop(resizedCrop, photo, (crop.width - width) / 2, (crop.height - height) / 2);
}

/** Rounds to whole pixels inside `photo`. Android rejects a rectangle that exceeds it by one pixel. */
export function roundCrop(crop: Crop, photo: Size): Crop {
  const roundedCrop = {
    originX: Math.round(crop.originX),
    originY: Math.round(crop.originY),
    width: Math.round(crop.width),
    height: Math.round(crop.height),
  };
  return moveCrop(roundedCrop, photo, 0, 0);
}

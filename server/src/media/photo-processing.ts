import { limitAsync } from 'es-toolkit';
import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { LIMITS } from '../common/limits.js';
import { FieldError } from '../errors/api-error.js';
import type { Media } from './media.entity.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 64_000_000;
/** Leaves two of libuv's four threads free for reading and writing files. */
const CONCURRENCY = 2;
const THUMBHASH_MAX_SIDE_PX = 64;

const VARIANTS = [
  { fileName: 'full.webp', width: LIMITS.photoMaxSidePx, quality: 82 },
  { fileName: 'card.webp', width: 800, quality: 74 },
  { fileName: 'thumbnail.webp', width: 400, quality: 60 },
];

type Dimensions = Pick<Media, 'width' | 'height'>;
type PhotoProperties = Dimensions & Pick<Media, 'thumbhash'>;

function throwUndecodablePhoto(): never {
  throw new FieldError('media_unsupported', 'file', 'Expected a complete JPEG, PNG or WebP image');
}

/** Returns upright, opaque sRGB pixels at the full size. Raw pixels carry no metadata. */
async function decodePhoto(bytes: Buffer): Promise<Sharp> {
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwUndecodablePhoto);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new FieldError('media_unsupported', 'file', `Expected JPEG, PNG or WebP, received ${format}`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new FieldError(
      'photo_too_large',
      'file',
      `Expected at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
  const { data, info } = await image
    .autoOrient()
    .resize(LIMITS.photoMaxSidePx, LIMITS.photoMaxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUndecodablePhoto);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function computeThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .clone()
    .resize(THUMBHASH_MAX_SIDE_PX, THUMBHASH_MAX_SIDE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function writeVariants(image: Sharp, outputDirectory: string): Promise<PhotoProperties> {
  for (const { fileName, width, quality } of VARIANTS) {
    await image
      .clone()
      .resize({ width, withoutEnlargement: true })
      .webp({ quality })
      .toFile(path.join(outputDirectory, fileName));
  }
  const { width, height } = await image.metadata();
  return { width, height, thumbhash: await computeThumbhash(image) };
}

/** Writes the full, card and thumbnail files of the photo at `inputPath`. */
export const processPhoto = limitAsync(
  async (inputPath: string, outputDirectory: string): Promise<PhotoProperties> =>
    writeVariants(await decodePhoto(await readFile(inputPath)), outputDirectory),
  CONCURRENCY,
);

/** Writes a plain poster for a video that came without one: the server has no video decoder. */
export function writeBlankPoster(
  { width, height }: Dimensions,
  outputDirectory: string,
): Promise<PhotoProperties> {
  const scale = Math.min(1, LIMITS.photoMaxSidePx / Math.max(width, height));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  return writeVariants(sharp({ create: { ...size, channels: 3, background: '#262626' } }), outputDirectory);
}

export async function copyPhotoFiles(sourceDirectory: string, outputDirectory: string): Promise<void> {
  for (const { fileName } of VARIANTS) {
    await copyFile(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
  }
}

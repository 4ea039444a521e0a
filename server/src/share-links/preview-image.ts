import sharp from 'sharp';

export const PREVIEW_SIZE = { width: 1200, height: 630 };
const BACKGROUND_BLUR_SIGMA = 20;

/** Centers the whole photo between its own extended, blurred edges: a crop would cut off the comb and feet. */
export async function renderPreviewImage(photoPath: string): Promise<Buffer> {
  const { data: pixels, info } = await sharp(photoPath)
    .resize({ ...PREVIEW_SIZE, fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const left = Math.floor((PREVIEW_SIZE.width - info.width) / 2);
  const top = Math.floor((PREVIEW_SIZE.height - info.height) / 2);
  const right = PREVIEW_SIZE.width - info.width - left;
  const bottom = PREVIEW_SIZE.height - info.height - top;

  return sharp(pixels, { raw: info })
    .extend({ left, top, right, bottom, extendWith: 'copy' })
    .blur(BACKGROUND_BLUR_SIGMA)
    .composite([{ input: pixels, raw: info, left, top }])
    .jpeg({ quality: 85 })
    .toBuffer();
}

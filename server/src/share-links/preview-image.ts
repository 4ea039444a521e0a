import sharp from 'sharp';

export const PREVIEW_SIZE = { width: 1200, height: 630 };
const BACKGROUND_BLUR_SIGMA = 24;

/** Centers the whole photo on a blurred copy of itself: a landscape crop would cut off the comb and the feet. */
export async function renderPreviewImage(photoPath: string): Promise<Buffer> {
  const { data, info } = await sharp(photoPath)
    .resize({ ...PREVIEW_SIZE, fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(photoPath)
    .resize({ ...PREVIEW_SIZE, fit: 'fill' })
    .blur(BACKGROUND_BLUR_SIGMA)
    .composite([{ input: data, raw: info }])
    .jpeg({ quality: 85 })
    .toBuffer();
}

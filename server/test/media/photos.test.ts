import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { beforeAll, describe, expect, it } from 'vitest';
import { createUser } from '../support/factories.js';
import { createImage, downloadFile, listMediaFiles, uploadFile, uploadPhoto } from '../support/media.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

/** Lossy encoding moves a channel by a few units. */
const matchColor = (channels) => channels.map((value) => expect.closeTo(value, -1));

describe('photo processing', () => {
  let user;

  beforeAll(async () => {
    user = await createUser(app);
  });

  async function uploadImage(image) {
    const { body: media } = await uploadFile(user, await image.toBuffer());
    const files = await Promise.all(
      [media.url, media.cardUrl, media.thumbnailUrl].map((url) => downloadFile(app, url)),
    );
    const pixels = await sharp(files[0]).raw().toBuffer();
    const metadata = await Promise.all(files.map((file) => sharp(file).metadata()));
    return { media, metadata, topLeftColor: [...pixels.subarray(0, 3)] };
  }

  it.each([
    [2000, 2500, ['1280x1600', '800x1000', '400x500']],
    [320, 400, ['320x400', '320x400', '320x400']],
  ])('stores a %ix%i photo in the sizes %j', async (width, height, expectedSizes) => {
    const { metadata } = await uploadImage(createImage(width, height).jpeg());

    expect(metadata.map((file) => `${file.width}x${file.height}`)).toEqual(expectedSizes);
  });

  it('rotates a photo with EXIF orientation 6 upright', async () => {
    const image = createImage(100, 40, 'white').extend({ bottom: 40, background: 'black' });

    const { media, topLeftColor } = await uploadImage(image.withMetadata({ orientation: 6 }).jpeg());

    expect(media).toMatchObject({ width: 80, height: 100 });
    expect(topLeftColor).toEqual(matchColor([0, 0, 0]));
  });

  it('removes EXIF and XMP from every size', async () => {
    const image = createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 45/1 23/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">13.7563</x:xmpmeta>');

    const { metadata } = await uploadImage(image.jpeg());

    expect(metadata.filter(({ exif, xmp }) => exif ?? xmp)).toEqual([]);
  });

  it.each([
    ['a Display P3 JPEG', createImage().withIccProfile('p3').jpeg(), [40, 160, 70]],
    ['a 16-bit PNG', createImage().toColourspace('rgb16').png(), [40, 160, 70]],
    ['a WebP', createImage().webp(), [40, 160, 70]],
    ['a transparent PNG', createImage(80, 100, 'transparent').png(), [255, 255, 255]],
  ])('converts %s to opaque sRGB', async (_description, image, expectedColor) => {
    expect((await uploadImage(image)).topLeftColor).toEqual(matchColor(expectedColor));
  });

  it("returns a thumbhash with the photo's average color", async () => {
    const { thumbhash } = await uploadPhoto(user);

    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));

    expect([r * 255, g * 255, b * 255]).toEqual(matchColor([40, 160, 70]));
  });

  it.each([
    ['an empty file', 'media_unsupported', () => Buffer.alloc(0)],
    ['text', 'media_unsupported', () => Buffer.from('not an image')],
    ['an SVG', 'media_unsupported', () => Buffer.from('<svg width="8" height="8"/>')],
    [
      'a truncated JPEG',
      'media_unsupported',
      async () => (await createImage(800, 1000).jpeg().toBuffer()).subarray(0, 2000),
    ],
    [
      'more than 64 megapixels',
      'photo_too_large',
      () => createImage(8001, 8000).png({ compressionLevel: 1 }).toBuffer(),
    ],
  ])('rejects %s with %s and leaves no file', async (_description, code, createBytes) => {
    const previousFiles = await listMediaFiles(app);

    const { body } = await uploadFile(user, await createBytes());

    expect(body.code).toBe(code);
    expect(await listMediaFiles(app)).toEqual(previousFiles);
  });
});

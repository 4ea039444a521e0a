import { ImageManipulator } from 'expo-image-manipulator';
import { LIMITS } from '@/constants/limits';
import { checkFiles } from '@/utils/media/check-files';
import { prepareFile } from '@/utils/media/prepare-file';
import { buildSourcePhoto, buildSourceVideo } from '../support/fake-media';

describe('checkFiles', () => {
  const maxCounts = { photo: 1, video: 1 };

  it('accepts files at the limits', () => {
    const files = [
      buildSourcePhoto({ sizeBytes: LIMITS.photoMaxBytes }),
      buildSourceVideo({ sizeBytes: LIMITS.videoMaxBytes, durationSec: 60.5 }),
    ];

    expect(checkFiles(files, maxCounts)).toEqual({ acceptedFiles: files, errorMessages: [] });
  });

  it.each([
    ['10 MB', buildSourcePhoto({ sizeBytes: LIMITS.photoMaxBytes + 1 })],
    ['64 megapixels', buildSourcePhoto({ width: 20_000, height: 20_000 })],
    ['damaged', buildSourcePhoto({ width: -1, height: -1 })],
    ['100 MB', buildSourceVideo({ sizeBytes: LIMITS.videoMaxBytes + 1 })],
    ['60 seconds', buildSourceVideo({ durationSec: 60.6 })],
  ])('rejects a file with a message that contains "%s"', (expectedText, file) => {
    expect(checkFiles([file], maxCounts)).toEqual({
      acceptedFiles: [],
      errorMessages: [expect.stringContaining(expectedText)],
    });
  });

  it('limits the count of each kind separately', () => {
    const [video, photo] = [buildSourceVideo(), buildSourcePhoto()];

    expect(checkFiles([video, buildSourceVideo(), photo], maxCounts)).toEqual({
      acceptedFiles: [video, photo],
      errorMessages: ['Videos over the limit were left out.'],
    });
  });
});

describe('prepareFile', () => {
  const getContext = () => jest.mocked(ImageManipulator.manipulate).mock.results.at(-1).value;

  it.each([
    [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
    [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
    [{ width: 1280, height: 1600 }, []],
  ])('limits the longest side of %j to 1600 px', async (size, expectedCalls) => {
    await prepareFile(buildSourcePhoto(size));

    expect(getContext().resize.mock.calls).toEqual(expectedCalls);
  });

  it('crops in whole pixels and does not enlarge the result', async () => {
    await prepareFile(buildSourcePhoto(), { originX: 10.4, originY: 20.6, width: 800.2, height: 1000.25 });

    expect(getContext().crop).toHaveBeenCalledWith({ originX: 10, originY: 21, width: 800, height: 1000 });
    expect(getContext().resize).not.toHaveBeenCalled();
  });

  it.each([
    ['image/heic', 'jpeg'],
    ['image/png', 'webp'],
  ])('converts %s to %s', async (mimeType, expectedFormat) => {
    const { uri } = await prepareFile(buildSourcePhoto({ mimeType }));

    expect(uri).toBe(`file:///cache/prepared.${expectedFormat}`);
  });
});

import { uploadMedia } from '@/services/media-service';
import { setDevice } from '@/device/device';
import { ApiError } from '@/services/api-error';
import { toUploadItem } from '@/services/upload-item';
import { UploadQueue } from '@/services/upload-queue';
import { createFakeDevice } from '../support/fake-device';
import { buildMedia } from '../support/fixtures';

jest.mock('@/services/media-service');

const PHOTO = { kind: 'photo', uri: 'file:///cache/photo.jpg', width: 800, height: 1000 };
const VIDEO = { kind: 'video', uri: 'file:///cache/video.mp4', posterUri: 'file:///cache/poster.jpg' };

let device;
let uploads;

beforeEach(() => {
  device = createFakeDevice('');
  setDevice(device);
  uploads = [];
  jest
    .mocked(uploadMedia)
    .mockImplementation(
      (fileUri, request, { signal }) =>
        new Promise((resolve, reject) => uploads.push({ fileUri, request, signal, resolve, reject })),
    );
});

async function startQueue(files, savedItems = []) {
  const queue = new UploadQueue(savedItems);
  queue.start();
  for (const file of files) await queue.addFile(file);
  return queue;
}

function settleUpload(index, result = buildMedia()) {
  uploads[index][result instanceof Error ? 'reject' : 'resolve'](result);
  return new Promise((resolve) => setTimeout(resolve));
}

it('uploads photos one at a time', async () => {
  await startQueue([PHOTO, PHOTO, PHOTO]);
  expect(uploads).toHaveLength(1);

  await settleUpload(0);

  expect(uploads).toHaveLength(2);
});

it('does not delay a photo behind videos', async () => {
  const queue = await startQueue([VIDEO, VIDEO, PHOTO]);

  await settleUpload(1);

  expect(queue.getItems().map((item) => Boolean(item.media))).toEqual([false, false, true]);
});

it('uploads a video with the id of its poster frame', async () => {
  const poster = buildMedia();
  await startQueue([VIDEO]);

  await settleUpload(0, poster);

  expect(uploads[1].request).toEqual({ kind: 'video', purpose: 'chicken', posterMediaId: poster.id });
});

it('aborts the upload of a removed item and deletes its file', async () => {
  const queue = await startQueue([PHOTO]);
  const [item] = queue.getItems();

  queue.removeItem(item);

  expect(uploads[0].signal.aborted).toBe(true);
  expect(device.files.deleteStoredFile).toHaveBeenCalledWith(item.files.image);
});

it('resumes an upload that stop() aborted, without an error', async () => {
  const queue = await startQueue([PHOTO]);
  const media = buildMedia();

  queue.stop();
  queue.start();
  await settleUpload(0, new ApiError('network_error'));
  await settleUpload(1, media);

  expect(queue.getItems()[0].error).toBeUndefined();
  expect(queue.getItems()[0].media).toBe(media);
});

it.each([
  [new ApiError('network_error'), 2],
  [new ApiError('media_unsupported', { statusCode: 400 }), 1],
])('retries only a temporary failure at start(): %s', async (error, expectedUploadCount) => {
  const queue = await startQueue([PHOTO]);
  await settleUpload(0, error);

  queue.start();

  expect(uploads).toHaveLength(expectedUploadCount);
});

it('repeats only the uploads that no save has attached', async () => {
  const savedItem = toUploadItem(buildMedia());
  const queue = await startQueue([PHOTO], [savedItem]);
  await settleUpload(0);

  queue.repeatUploads();

  expect(queue.getItems()[0]).toBe(savedItem);
  expect(uploads[1].fileUri).toBe(uploads[0].fileUri);
});

it('ends a wait with false when the queue stops', async () => {
  const queue = await startQueue([PHOTO]);
  const isSettled = queue.waitUntilSettled();

  queue.stop();

  expect(await isSettled).toBe(false);
});

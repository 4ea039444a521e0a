import { focusManager } from '@tanstack/react-query';
import { setDevice } from '@/device/device';
import { uploadMedia } from '@/services/media-service';
import { startSession } from '@/stores/session-store';
import { createFakeDevice } from '../support/fake-device';

jest.mock('@/services/http-client', () => ({
  httpClient: { post: async () => ({ uploadUrl: '/uploads/1' }) },
}));

/** Starts an upload that never finishes, and returns the options that the device received. */
async function startUpload() {
  const device = createFakeDevice('');
  device.files.uploadFile.mockReturnValue(new Promise(() => {}));
  setDevice(device);
  startSession({ userId: 'user-1', accessToken: 'access-token', refreshToken: 'refresh-token' });
  void uploadMedia('file:///video.mp4', { kind: 'video', purpose: 'chicken' });
  await jest.advanceTimersByTimeAsync(0);
  return device.files.uploadFile.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
});

it('aborts an upload 90 s after its last progress', async () => {
  const { signal, onProgress } = await startUpload();
  jest.advanceTimersByTime(60_000);

  onProgress(0.5);

  jest.advanceTimersByTime(89_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

it('does not count time in the background toward the timeout', async () => {
  const { signal } = await startUpload();

  focusManager.setFocused(false);
  jest.advanceTimersByTime(600_000);
  focusManager.setFocused(true);

  jest.advanceTimersByTime(89_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

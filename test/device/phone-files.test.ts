import * as FileSystem from 'expo-file-system/legacy';
import { MissingFileError } from '@/device/files';
import { phoneFiles } from '@/device/phone/phone-files';

jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ exists: uri === 'file:///a.jpg' })) }));
jest.mock('expo-file-system/legacy', () => ({
  documentDirectory: 'file:///documents/',
  FileSystemUploadType: { BINARY_CONTENT: 0 },
  createUploadTask: jest.fn(),
  makeDirectoryAsync: jest.fn(),
  copyAsync: jest.fn(),
  deleteAsync: jest.fn(),
}));

function startUpload(uploadAsync) {
  const task = { uploadAsync, cancelAsync: jest.fn() };
  FileSystem.createUploadTask.mockReturnValue(task);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = phoneFiles.uploadFile({
    url: 'https://api.example.com/uploads/1',
    fileUri: 'file:///a.jpg',
    headers: { Authorization: 'Bearer token' },
    onProgress,
    signal: controller.signal,
  });
  const [, , options, reportProgress] = FileSystem.createUploadTask.mock.lastCall;
  return { task, controller, onProgress, result, options, reportProgress };
}

it('sends the file as the body of a PUT and resolves with an error response', async () => {
  const { result, options } = startUpload(async () => ({ status: 413, body: '{}', headers: {} }));

  expect(await result).toEqual({ status: 413, body: '{}' });
  expect(options).toEqual({ httpMethod: 'PUT', uploadType: 0, headers: { Authorization: 'Bearer token' } });
});

it('reports progress as a fraction', () => {
  const { onProgress, reportProgress } = startUpload(() => new Promise(() => {}));

  reportProgress({ totalBytesSent: 50, totalBytesExpectedToSend: 200 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('rejects after an abort even if the native task never settles', async () => {
  const { task, controller, result } = startUpload(() => new Promise(() => {}));

  controller.abort();

  await expect(result).rejects.toThrow('was cancelled');
  expect(task.cancelAsync).toHaveBeenCalled();
});

it('rejects a missing file without starting a native task', async () => {
  FileSystem.createUploadTask.mockClear();

  await expect(phoneFiles.uploadFile({ fileUri: 'file:///deleted.jpg' })).rejects.toThrow(MissingFileError);
  expect(FileSystem.createUploadTask).not.toHaveBeenCalled();
});

it('stores a copy in the document directory with the same extension', async () => {
  const storedUri = phoneFiles.getStoredFileUri(
    await phoneFiles.storeFile('file:///app.kaingam/cache/b.mov'),
  );

  expect(storedUri).toMatch(/^file:\/\/\/documents\/unsent-media\/[\w-]+\.mov$/);
  expect(FileSystem.copyAsync).toHaveBeenCalledWith({
    from: 'file:///app.kaingam/cache/b.mov',
    to: storedUri,
  });
});

it('deletes stored files idempotently', async () => {
  await phoneFiles.deleteStoredFile('a.jpg');
  await phoneFiles.deleteAllStoredFiles();

  expect(FileSystem.deleteAsync.mock.calls).toEqual([
    ['file:///documents/unsent-media/a.jpg', { idempotent: true }],
    ['file:///documents/unsent-media/', { idempotent: true }],
  ]);
});

import { createDownloadResumable, deleteAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { phoneDownloads } from '@/device/phone/phone-downloads';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  FileSystemSessionType: { FOREGROUND: 1 },
  createDownloadResumable: jest.fn(),
  deleteAsync: jest.fn(),
  makeDirectoryAsync: jest.fn(),
  readAsStringAsync: async () => '{"code":"rate_limited"}',
}));

const DOWNLOAD = { url: '/me/export', headers: { Authorization: 'Bearer token' }, fileName: 'data.zip' };
const FILE_URI = 'file:///cache/archives/data.zip';

const setDownloadResult = (result) =>
  createDownloadResumable.mockReturnValue({ downloadAsync: async () => result });

beforeEach(() => jest.clearAllMocks());

it('downloads to the cache directory with the given headers', async () => {
  setDownloadResult({ status: 200 });

  expect(await phoneDownloads.downloadArchive(DOWNLOAD)).toEqual({ status: 200, fileUri: FILE_URI });
  expect(createDownloadResumable).toHaveBeenCalledWith('/me/export', FILE_URI, {
    headers: DOWNLOAD.headers,
    sessionType: 1,
  });
});

it('returns the body of a refusal', async () => {
  setDownloadResult({ status: 429 });

  expect(await phoneDownloads.downloadArchive(DOWNLOAD)).toMatchObject({
    status: 429,
    errorBody: '{"code":"rate_limited"}',
  });
});

it('rejects a cancelled download', async () => {
  setDownloadResult(undefined);

  await expect(phoneDownloads.downloadArchive(DOWNLOAD)).rejects.toThrow('was cancelled');
});

it('shares the file as a ZIP archive', async () => {
  await phoneDownloads.shareArchive(FILE_URI);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

it('deletes the archive directory', async () => {
  await phoneDownloads.deleteArchives();

  expect(deleteAsync).toHaveBeenCalledWith('file:///cache/archives/', { idempotent: true });
});

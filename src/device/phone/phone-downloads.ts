// Only the legacy API returns the status and the body of a refused download.
import * as FileSystem from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import type { DownloadAdapter } from '../downloads';

const ARCHIVE_DIRECTORY = `${FileSystem.cacheDirectory}archives/`;

const deleteArchives = (): Promise<void> => FileSystem.deleteAsync(ARCHIVE_DIRECTORY, { idempotent: true });

export const phoneDownloads: DownloadAdapter = {
  async downloadArchive({ url, headers, fileName }) {
    // An archive is not deleted after sharing, because the receiving app may still be reading it.
    await deleteArchives();
    await FileSystem.makeDirectoryAsync(ARCHIVE_DIRECTORY, { intermediates: true });
    const fileUri = ARCHIVE_DIRECTORY + fileName;
    // On Android, downloadAsync never settles if the connection drops in mid-body. On iOS, a background session
    // waits for the network without limit.
    const result = await FileSystem.createDownloadResumable(url, fileUri, {
      headers,
      sessionType: FileSystem.FileSystemSessionType.FOREGROUND,
    }).downloadAsync();
    if (!result) throw new Error(`The download of ${url} was cancelled`);
    const errorBody = result.status >= 400 ? await FileSystem.readAsStringAsync(fileUri) : undefined;
    return { status: result.status, fileUri, errorBody };
  },

  shareArchive: (fileUri) => shareAsync(fileUri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),

  deleteArchives,
};

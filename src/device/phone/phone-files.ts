import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
// Only the legacy API uploads with progress.
import * as FileSystem from 'expo-file-system/legacy';
import { type FileAdapter, MissingFileError } from '../files';

const STORED_FILES_DIRECTORY = `${FileSystem.documentDirectory}unsent-media/`;

export const phoneFiles: FileAdapter = {
  async uploadFile({ url, fileUri, headers, onProgress, signal }) {
    // iOS crashes on a missing file, such as that of a message deleted while its upload URL was requested.
    if (!new File(fileUri).exists) throw new MissingFileError(fileUri);

    const task = FileSystem.createUploadTask(
      url,
      fileUri,
      { httpMethod: 'PUT', uploadType: FileSystem.FileSystemUploadType.BINARY_CONTENT, headers },
      (progress) => onProgress(progress.totalBytesSent / progress.totalBytesExpectedToSend),
    );
    const result = await new Promise<FileSystem.FileSystemUploadResult | null | undefined>(
      (resolve, reject) => {
        signal.addEventListener('abort', () => {
          resolve(null);
          void task.cancelAsync();
        });
        task.uploadAsync().then(resolve, reject);
      },
    );
    if (!result) throw new Error(`The upload of ${fileUri} was cancelled`);
    return { status: result.status, body: result.body };
  },

  async storeFile(temporaryUri) {
    const fileName = `${randomUUID()}.${temporaryUri.split('.').at(-1)}`;
    await FileSystem.makeDirectoryAsync(STORED_FILES_DIRECTORY, { intermediates: true });
    await FileSystem.copyAsync({ from: temporaryUri, to: STORED_FILES_DIRECTORY + fileName });
    return fileName;
  },

  getStoredFileUri: (fileName) => STORED_FILES_DIRECTORY + fileName,

  deleteStoredFile: (fileName) =>
    FileSystem.deleteAsync(STORED_FILES_DIRECTORY + fileName, { idempotent: true }),

  deleteAllStoredFiles: () => FileSystem.deleteAsync(STORED_FILES_DIRECTORY, { idempotent: true }),
};

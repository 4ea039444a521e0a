import { type FileAdapter, MissingFileError } from '@/device/files';

// Chromium exposes the origin's private file system as `filesystem:` URLs, which survive a reload and
// which an image or a video can load, like a phone's `file:` URIs.
const STORED_FILE_URL_PREFIX = `filesystem:${location.origin}/temporary/unsent-media/`;

async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('unsent-media', { create: true });
}

async function readBlob(uri: string): Promise<Blob> {
  if (!uri.startsWith(STORED_FILE_URL_PREFIX)) return (await fetch(uri)).blob();
  const file = await (await getDirectory()).getFileHandle(uri.slice(STORED_FILE_URL_PREFIX.length));
  return file.getFile();
}

export const browserFiles: FileAdapter = {
  async uploadFile({ url, fileUri, headers, onProgress, signal }) {
    const blob = await readBlob(fileUri).catch(() => Promise.reject(new MissingFileError(fileUri)));
    const body = await blob.arrayBuffer();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.addEventListener('progress', (event) => onProgress(event.loaded / event.total));
      request.addEventListener('load', () => resolve({ status: request.status, body: request.responseText }));
      request.addEventListener('loadend', () => reject(new Error(`PUT ${url} received no response`)));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },

  async storeFile(temporaryUri) {
    const blob = await readBlob(temporaryUri);
    const fileName = `${crypto.randomUUID()}.${blob.type.startsWith('video/') ? 'mp4' : 'jpg'}`;
    const file = await (await getDirectory()).getFileHandle(fileName, { create: true });
    await blob.stream().pipeTo(await file.createWritable());
    return fileName;
  },

  getStoredFileUri: (fileName) => STORED_FILE_URL_PREFIX + fileName,

  async deleteStoredFile(fileName) {
    const directory = await getDirectory();
    // Creating the entry first makes the removal idempotent.
    await directory.getFileHandle(fileName, { create: true });
    await directory.removeEntry(fileName);
  },

  async deleteAllStoredFiles() {
    const { name } = await getDirectory();
    await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true });
  },
};

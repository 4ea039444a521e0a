export interface FileUpload {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export class MissingFileError extends Error {
  constructor(fileUri: string) {
    super(`${fileUri} does not exist`);
  }
}

export interface FileAdapter {
  /**
   * Sends the file as the body of a PUT. Resolves for any HTTP status. Rejects if aborted or disconnected,
   * and with `MissingFileError` if `fileUri` does not exist.
   */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
  /**
   * Copies a temporary file to storage that survives a restart, and returns the copy's file name.
   * Persist the name and not the URI: iOS moves the app's directory at each update.
   */
  storeFile(temporaryUri: string): Promise<string>;
  getStoredFileUri(fileName: string): string;
  deleteStoredFile(fileName: string): Promise<void>;
  deleteAllStoredFiles(): Promise<void>;
}

export interface ArchiveDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface DownloadAdapter {
  /** Streams a GET to a file. Resolves for any HTTP status, with the body of an error; rejects if disconnected. */
  downloadArchive(
    download: ArchiveDownload,
  ): Promise<{ status: number; fileUri: string; errorBody?: string }>;
  /** Opens the share sheet for a downloaded ZIP archive. */
  shareArchive(fileUri: string): Promise<void>;
  deleteArchives(): Promise<void>;
}

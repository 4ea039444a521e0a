import type { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  compress: boolean;
  openSource: () => Readable;
}

/** Opens one source at a time, as the consumer reads, so memory use does not grow with the entries' sizes. */
export function createZipStream(entries: ZipEntry[]): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  let source: Readable | undefined;

  // yazl neither closes a source when the output is destroyed nor forwards a source's error.
  output.once('close', () => source?.destroy());
  for (const { path, compress, openSource } of entries) {
    zipFile.addReadStreamLazy(path, { compress }, (callback) => {
      if (output.destroyed) return;
      source = openSource().once('error', (error) => output.destroy(error));
      callback(null, source);
    });
  }
  zipFile.end();
  return output;
}

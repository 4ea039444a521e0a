import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  compress: boolean;
  source: Readable;
}

async function writeEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { path, compress, source } of entries) {
    zipFile.addReadStream(addAbortSignal(signal, source), path, { compress });
    await finished(source);
  }
  zipFile.end();
}

/** Takes one entry at a time, as the consumer reads, so memory use does not grow with the entries' sizes. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const abortController = new AbortController();

  // yazl neither closes a source when the output is destroyed nor forwards a source's error.
  output.once('close', () => abortController.abort());
  writeEntries(zipFile, entries, abortController.signal).catch((error: Error) => output.destroy(error));
  return output;
}

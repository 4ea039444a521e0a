import { Inject, Injectable } from '@nestjs/common';
import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { SETTINGS, type Settings } from '../config/settings.js';
import { ignoreMissingFile } from './ignore-missing-file.js';
import type { MediaFileName } from './media.schemas.js';

/** The layout of the media directory: `<first two characters of the id>/<id>/<file name>`, and `tmp/`. */
@Injectable()
export class MediaStorage {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  getDirectory(mediaId: string): string {
    return path.resolve(this.settings.MEDIA_DIRECTORY, mediaId.slice(0, 2), mediaId);
  }

  getFilePath(mediaId: string, fileName: MediaFileName): string {
    return path.join(this.getDirectory(mediaId), fileName);
  }

  async removeFiles(mediaId: string): Promise<void> {
    await rm(this.getDirectory(mediaId), { recursive: true, force: true });
  }

  /** Calls `callback` with an empty directory on the media volume, and removes the directory afterwards. */
  async useTemporaryDirectory<Result>(callback: (directory: string) => Promise<Result>): Promise<Result> {
    const directory = await mkdtemp(path.join(await this.ensureTemporaryRoot(), 'upload-'));
    try {
      return await callback(directory);
    } finally {
      await rm(directory, { recursive: true, force: true });
    }
  }

  /** Makes `sourceDirectory`, which is on the media volume, the directory of `mediaId` by an atomic rename. */
  async publishFiles(mediaId: string, sourceDirectory: string): Promise<void> {
    const directory = this.getDirectory(mediaId);
    // A process that stopped between the rename and its commit has left this directory.
    await this.removeFiles(mediaId);
    await mkdir(path.dirname(directory), { recursive: true });
    await rename(sourceDirectory, directory);
  }

  async removeTemporaryDirectories(modifiedBefore: Date): Promise<void> {
    const temporaryRoot = await this.ensureTemporaryRoot();
    for (const name of await readdir(temporaryRoot)) {
      const directory = path.join(temporaryRoot, name);
      // A running upload can remove its directory after readdir.
      const stats = await stat(directory).catch(ignoreMissingFile);
      if (stats && stats.mtime < modifiedBefore) await rm(directory, { recursive: true, force: true });
    }
  }

  private async ensureTemporaryRoot(): Promise<string> {
    const temporaryRoot = path.resolve(this.settings.MEDIA_DIRECTORY, 'tmp');
    await mkdir(temporaryRoot, { recursive: true });
    return temporaryRoot;
  }
}

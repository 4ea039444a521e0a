import { Inject, Injectable } from '@nestjs/common';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { SETTINGS, type Settings } from '../config/settings.js';
import type { MediaFileName } from './media.schemas.js';

/** The layout of the media directory: `<first two characters of the id>/<id>/<file name>`. */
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
}

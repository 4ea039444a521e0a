import { Injectable } from '@nestjs/common';
import type { Response } from 'express';
import { NotFoundError } from '../errors/api-error.js';
import { MediaStorage } from './media-storage.service.js';
import type { MediaFileName } from './media.schemas.js';

const CACHE_MAX_AGE_SEC = 365 * 24 * 60 * 60;
const CLIENT_DISCONNECT_CODES = ['ECONNABORTED', 'EPIPE'];

/** Sends stored files, with byte ranges and conditional requests. The caller checks access first. */
@Injectable()
export class MediaFileSender {
  constructor(private readonly storage: MediaStorage) {}

  async sendFile(
    response: Response,
    mediaId: string,
    fileName: MediaFileName,
    cacheScope: 'public' | 'private',
  ): Promise<void> {
    const options = {
      // Express refuses a path with a dot-directory, but does not apply that rule to `root`.
      root: this.storage.getDirectory(mediaId),
      headers: { 'Cache-Control': `${cacheScope}, max-age=${CACHE_MAX_AGE_SEC}, immutable` },
    };
    const error = await new Promise<NodeJS.ErrnoException | undefined>((resolve) =>
      response.sendFile(fileName, options, resolve),
    );
    if (!error || CLIENT_DISCONNECT_CODES.includes(error.code ?? '')) return;
    // The message of ENOENT holds the server's file path.
    throw error.code === 'ENOENT' ? new NotFoundError('Media file', `${mediaId}/${fileName}`) : error;
  }
}

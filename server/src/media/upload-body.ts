import type { Request } from 'express';
import { writeFile, stat } from 'node:fs/promises';
import { finished } from 'node:stream';
import { LIMITS } from '../common/limits.js';
import { ApiError, FieldError } from '../errors/api-error.js';
import type { MediaKind } from './media.entity.js';

/** The body of a request under this path is a file, whatever its Content-Type. */
export const UPLOAD_PATH_PREFIX = '/uploads/';

/** Enough for 100 MB at 0.5 Mbit/s. Node's default of 5 minutes requires 2.8 Mbit/s. */
export const UPLOAD_TIMEOUT_MS = 30 * 60 * 1000;

const MAX_BYTES_BY_KIND = { photo: LIMITS.photoMaxBytes, video: LIMITS.videoMaxBytes };

function assertSizeAllowed(kind: MediaKind, byteCount: number): void {
  if (byteCount > MAX_BYTES_BY_KIND[kind]) {
    const message = `Expected at most ${MAX_BYTES_BY_KIND[kind]} bytes, received at least ${byteCount}`;
    throw new FieldError(`${kind}_too_large`, 'file', message);
  }
}

/** Returns the Content-Length, or the size limit for a chunked body. Throws if it exceeds the limit. */
export function getMaxBodySize(request: Request, kind: MediaKind): number {
  const byteCount = Number(request.headers['content-length'] ?? MAX_BYTES_BY_KIND[kind]);
  assertSizeAllowed(kind, byteCount);
  return byteCount;
}

async function* readChunks(request: Request, kind: MediaKind): AsyncGenerator<Buffer> {
  let byteCount = 0;
  // Destroying the request would close the connection before the error response is sent.
  for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    assertSizeAllowed(kind, byteCount);
    yield chunk;
  }
}

/** Streams the body to `filePath` and returns its size in bytes. */
export async function writeBodyToFile(request: Request, kind: MediaKind, filePath: string): Promise<number> {
  try {
    await writeFile(filePath, readChunks(request, kind));
  } catch (error) {
    throw request.readableAborted ? new ApiError('bad_request', 'The client aborted the upload') : error;
  }
  const { size } = await stat(filePath);
  if (size === 0) throw new FieldError('media_unsupported', 'file', 'The request body is empty');
  return size;
}

/**
 * Closing a connection that has unread data resets it, and the client loses the response. A connection that
 * stays open can take the response at once; any other must first be read to the end.
 */
export async function discardBody(request: Request): Promise<void> {
  request.resume();
  if (!request.res?.shouldKeepAlive) await new Promise((resolve) => finished(request, resolve));
}

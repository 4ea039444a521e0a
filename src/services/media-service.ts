import { focusManager } from '@tanstack/react-query';
import { getDevice } from '@/device/device';
import type { CreateUploadRequest, Media, UploadTarget } from '@/types/api';
import { sendWithAccessToken } from './access-token';
import { ApiError, toTransferError } from './api-error';
import { httpClient } from './http-client';
import { toAbsoluteUrl } from './transport';

/** An upload has no total timeout. It fails once it has made no progress for this long in the foreground. */
const UPLOAD_IDLE_TIMEOUT_MS = 90_000;

interface UploadOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

async function putFile(
  url: string,
  fileUri: string,
  headers: Record<string, string>,
  { onProgress, signal }: UploadOptions,
): Promise<Media> {
  if (signal?.aborted) throw new ApiError('network_error', { message: `PUT ${url} was aborted` });
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  signal?.addEventListener('abort', abortUpload);

  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    // In the background, iOS continues an upload without reporting its progress.
    if (focusManager.isFocused()) idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
  }
  const unsubscribeFromFocus = focusManager.subscribe(restartIdleTimer);
  restartIdleTimer();

  try {
    const { status, body } = await getDevice().files.uploadFile({
      url,
      fileUri,
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      signal: controller.signal,
      onProgress: (fraction) => {
        restartIdleTimer();
        onProgress?.(fraction);
      },
    });
    if (status >= 400) throw ApiError.fromResponse(status, JSON.parse(body));
    return JSON.parse(body) as Media;
  } catch (error) {
    throw toTransferError(error);
  } finally {
    unsubscribeFromFocus();
    clearTimeout(idleTimer);
  }
}

export async function uploadMedia(
  fileUri: string,
  request: CreateUploadRequest,
  options: UploadOptions = {},
): Promise<Media> {
  const { uploadUrl } = await httpClient.post<UploadTarget>('/media', request);
  return sendWithAccessToken((headers) => putFile(toAbsoluteUrl(uploadUrl), fileUri, headers, options));
}

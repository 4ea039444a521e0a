import { getDevice } from '@/device/device';
import { sendWithAccessToken } from './access-token';
import { ApiError, toTransferError } from './api-error';
import { toAbsoluteUrl } from './transport';

/** Streams the account's archive to a file, without a total timeout, and returns the file's URI. */
export function downloadAccountData(fileName: string): Promise<string> {
  return sendWithAccessToken(async (headers) => {
    try {
      const url = toAbsoluteUrl('/me/export');
      const { status, fileUri, errorBody } = await getDevice().downloads.downloadArchive({
        url,
        headers,
        fileName,
      });
      if (errorBody !== undefined) throw ApiError.fromResponse(status, JSON.parse(errorBody));
      return fileUri;
    } catch (error) {
      throw toTransferError(error);
    }
  });
}

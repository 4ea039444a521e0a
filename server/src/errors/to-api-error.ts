import { HttpException, Logger } from '@nestjs/common';
import { MAX_PAYLOAD_BYTES } from '../common/limits.js';
import { isDatabaseUnavailable } from '../database/is-database-unavailable.js';
import { ApiError, type ErrorCode } from './api-error.js';

const logger = new Logger('UnhandledError');

const CODE_BY_CLIENT_ERROR_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  416: 'range_not_satisfiable',
};

/** Nest throws `HttpException`; Express middleware throws errors with a `status` property. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'status' in error && typeof error.status === 'number' ? error.status : 500;
}

/** The body parser's message does not name its limit. */
function describeClientError(error: Error): string {
  return getHttpStatus(error) === 413 ? `The JSON body exceeds ${MAX_PAYLOAD_BYTES} bytes` : error.message;
}

/** Maps any thrown value to the error that the client receives, and logs the unexpected ones. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Error && getHttpStatus(error) < 500) {
    return new ApiError(
      CODE_BY_CLIENT_ERROR_STATUS[getHttpStatus(error)] ?? 'bad_request',
      describeClientError(error),
    );
  }
  logger.error(error);
  return error instanceof Error && isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'The database is unavailable')
    : new ApiError('internal_error', 'Internal server error');
}

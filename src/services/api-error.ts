import { MissingFileError } from '@/device/files';
import type { ErrorCode, ErrorResponse } from '@/types/api';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

type ErrorDetails = Partial<Omit<ErrorResponse, 'code'>>;

/** Every failure of a request, an upload or a socket event. */
export class ApiError extends Error {
  /** `undefined` when no response arrived. */
  readonly statusCode?: number;
  readonly retryAfterSec?: number;
  readonly fieldNames: string[];

  constructor(
    readonly code: ErrorCode | 'network_error' | 'timeout' | 'file_missing',
    details: ErrorDetails = {},
  ) {
    super(details.message ?? code);
    this.statusCode = details.statusCode;
    this.retryAfterSec = details.retryAfterSec;
    this.fieldNames = Object.keys(details.fields ?? {});
  }

  /** `body` is not an `ErrorResponse` when a proxy answered in place of the server. */
  static fromResponse(statusCode: number, body: unknown): ApiError {
    const {
      code = 'service_unavailable',
      message,
      fields,
      retryAfterSec,
    } = (body ?? {}) as Partial<ErrorResponse>;
    return new ApiError(code, { statusCode, message, fields, retryAfterSec });
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    if (this.code === 'file_missing') return false;
    return !this.statusCode || this.statusCode >= 500 || RETRYABLE_CLIENT_STATUSES.includes(this.statusCode);
  }
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** For a file transfer, whose native errors have no code. */
export function toTransferError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const code = error instanceof MissingFileError ? 'file_missing' : 'network_error';
  return new ApiError(code, { message: String(error) });
}

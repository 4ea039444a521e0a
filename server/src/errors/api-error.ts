import { z } from 'zod';
import { ACCOUNT_ERRORS } from './codes/accounts.js';
import { BREEDING_ERRORS } from './codes/breeding.js';
import { CHICKEN_ERRORS } from './codes/chickens.js';
import { COMMON_ERRORS } from './codes/common.js';
import { MATCH_ERRORS } from './codes/matches.js';
import { VIEWING_ERRORS } from './codes/viewings.js';

const STATUS_BY_CODE = {
  ...COMMON_ERRORS,
  ...ACCOUNT_ERRORS,
  ...CHICKEN_ERRORS,
  ...MATCH_ERRORS,
  ...VIEWING_ERRORS,
  ...BREEDING_ERRORS,
};

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional().describe('The message for each rejected field'),
    retryAfterSec: z.int().optional(),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A rejection that the client receives. `message` is technical English; the app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    private readonly details: Pick<ErrorResponse, 'fields' | 'retryAfterSec'> = {},
  ) {
    super(message);
  }

  toResponse(): ErrorResponse {
    return { statusCode: STATUS_BY_CODE[this.code], code: this.code, message: this.message, ...this.details };
  }
}

/** A rejection that one request field caused. */
export class FieldError extends ApiError {
  constructor(code: ErrorCode, field: string, message: string) {
    super(code, `${field}: ${message}`, { fields: { [field]: message } });
  }
}

/** Also thrown for another user's resource, so that a response does not reveal that it exists. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super('not_found', `${resourceName} ${id} was not found`);
  }
}

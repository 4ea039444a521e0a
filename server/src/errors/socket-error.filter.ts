import { type ArgumentsHost, Catch, type WsExceptionFilter } from '@nestjs/common';
import type { ErrorResponse } from './api-error.js';
import { toApiError } from './to-api-error.js';

type Acknowledge = (response: { error: ErrorResponse }) => void;

/** Answers the event's callback with `{ error }`. Nest applies no global filter to gateways. */
@Catch()
export class SocketErrorFilter implements WsExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = { error: toApiError(error).toResponse() };
    const acknowledge = host
      .getArgs<unknown[]>()
      .find((argument): argument is Acknowledge => typeof argument === 'function');
    acknowledge?.(response);
  }
}

import { type ArgumentsHost, Catch, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { toApiError } from './to-api-error.js';

@Catch()
export class HttpErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const body = toApiError(error).toResponse();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (body.retryAfterSec !== undefined) response.setHeader('Retry-After', body.retryAfterSec);
    response.status(body.statusCode).type('json').setHeader('Cache-Control', 'no-store').json(body);
  }
}

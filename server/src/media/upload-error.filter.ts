import { type ArgumentsHost, Catch, type ExceptionFilter } from '@nestjs/common';
import type { Request } from 'express';
import { HttpErrorFilter } from '../errors/http-error.filter.js';
import { discardBody } from './upload-body.js';

/** Delivers an error to a client that is still sending its file. */
@Catch()
export class UploadErrorFilter implements ExceptionFilter {
  async catch(error: unknown, host: ArgumentsHost): Promise<void> {
    await discardBody(host.switchToHttp().getRequest<Request>());
    new HttpErrorFilter().catch(error, host);
  }
}

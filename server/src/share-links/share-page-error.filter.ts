import { type ArgumentsHost, Catch, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { ApiError } from '../errors/api-error.js';
import { negotiateLanguage, sendPage } from './share-page-http.js';
import { SharePageService } from './share-page.service.js';

/** Answers a malformed token, a revoked link and a chicken that is not visible with the same HTML page. */
@Catch(ApiError)
export class SharePageErrorFilter implements ExceptionFilter {
  constructor(private readonly sharePage: SharePageService) {}

  catch(_error: ApiError, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    sendPage(response.status(404), this.sharePage.renderNotFoundPage(negotiateLanguage(response.req)));
  }
}

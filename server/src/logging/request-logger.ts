import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from './create-logger.js';

function redactUrl(url: string): string {
  return url.replace(/\?.*/, '').replace(/^\/share\/(?!assets\/)[^/]+/i, '/share/[token]');
}

/** Logs the method, path and status only: headers carry tokens and query strings carry users' text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: { method: string; url: string }) => ({
        method: request.method,
        path: redactUrl(request.url),
      }),
      res: (response: { statusCode: number }) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}

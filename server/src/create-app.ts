import type { DynamicModule, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { noop } from 'es-toolkit';
import type { Request } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module.js';
import { MAX_PAYLOAD_BYTES } from './common/limits.js';
import type { AppOptions } from './config/app-options.js';
import { NestLogger } from './logging/nest-logger.js';
import { createRequestLogger } from './logging/request-logger.js';
import { UPLOAD_PATH_PREFIX, UPLOAD_TIMEOUT_MS } from './media/upload-body.js';
import { PostgresIoAdapter } from './realtime/postgres-io.adapter.js';

function hasJsonBody(request: Request): boolean {
  return Boolean(request.is('json')) && !request.path.startsWith(UPLOAD_PATH_PREFIX);
}

/** Builds the application that every entry point and the tests run. */
export async function createApp(
  options: AppOptions,
  additionalModules: (DynamicModule | Type)[] = [],
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(options, additionalModules),
    {
      logger: new NestLogger(options.logger),
      bodyParser: false,
      abortOnError: false,
    },
  );
  app.set('trust proxy', options.settings.TRUST_PROXY_HOPS);
  // Express would hash every JSON body. With `false`, files would lose their ETag too, which needs no hash.
  app.set('etag', noop);
  app.use(createRequestLogger(options.logger));
  // Link previews embed the public photos from other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.useBodyParser('json', { limit: MAX_PAYLOAD_BYTES, type: (request) => hasJsonBody(request as Request) });
  app.getHttpServer().requestTimeout = UPLOAD_TIMEOUT_MS;
  app.useWebSocketAdapter(new PostgresIoAdapter(app, options.settings));
  return app;
}

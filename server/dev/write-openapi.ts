import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { AppModule } from '../src/app.module.js';
import '../src/realtime/realtime.schemas.js';
import { buildDevOptions } from './dev-options.js';
import { getDevSettings } from './dev-settings.js';
import { FakeSenders } from './fake-senders.js';

const options = buildDevOptions(getDevSettings({}), new FakeSenders());
// Preview mode builds the module graph without instantiating providers, so no database is needed.
const app = await NestFactory.create(AppModule.register(options), { preview: true, logger: ['error'] });

const header = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('KaiNgam API')
  .setDescription(
    'An error response has the schema ErrorResponse. Socket.IO: see ClientEvents and ServerEvents.',
  )
  .setVersion('1')
  .addBearerAuth()
  .addSecurityRequirements('bearer')
  .build();
const document = SwaggerModule.createDocument(app, header, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

// zod's registry also holds the schemas that no route refers to: socket payloads, errors and limits.
const { schemas } = z.toJSONSchema(z.globalRegistry, {
  io: 'input',
  uri: (id) => `#/components/schemas/${id}`,
});
const sortedSchemas = Object.entries(schemas)
  .sort(([firstId], [secondId]) => firstId.localeCompare(secondId, 'en'))
  .map(([id, { $id, $schema, ...schema }]) => [id, schema] as const);
const components = { ...document.components, schemas: Object.fromEntries(sortedSchemas) };

/** Omits the regular expression that zod adds beside each `format`. */
function omitFormatPattern(this: { format?: string }, key: string, value: unknown): unknown {
  return key === 'pattern' && this.format ? undefined : value;
}

await writeFile('openapi.json', `${JSON.stringify({ ...document, components }, omitFormatPattern, 2)}\n`);

import { type ArgumentMetadata, Injectable, type PipeTransform } from '@nestjs/common';
import { inspect } from 'node:util';
import { z } from 'zod';
import { ApiError } from '../errors/api-error.js';

const MAX_REPORTED_ISSUES = 20;

function describeIssue(issue: z.core.$ZodIssue): string {
  const input = inspect(issue.input, { depth: -1, maxStringLength: 40 });
  return `${issue.message} (value: ${input})`;
}

/** Parses each parameter that has a zod `schema`, and rejects it with the name and value of each bad field. */
@Injectable()
export class RequestValidationPipe implements PipeTransform {
  transform(value: unknown, { schema, data: parameterName, type }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) return value;
    const result = schema.safeParse(value, { reportInput: true });
    if (result.success) return result.data;

    const entries = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => [issue.path.join('.') || (parameterName ?? type), describeIssue(issue)] as const);
    const message = entries.map(([field, problem]) => `${field}: ${problem}`).join('; ');
    throw new ApiError('validation_failed', message, { fields: Object.fromEntries(entries) });
  }
}

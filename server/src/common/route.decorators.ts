import { applyDecorators, HttpCode, Param } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { idSchema } from './field.schemas.js';

/** Sets the route's status and documents its JSON response. */
export function Responds(schema: z.ZodType, status = 200): MethodDecorator {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));
}

export function RespondsNoContent(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiResponse({ status: 204 }));
}

/** A path parameter that must be a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

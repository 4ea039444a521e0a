import { applyDecorators, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiOperation } from '@nestjs/swagger';
import type { AccountState } from './caller.js';

export const IS_PUBLIC_KEY = 'isPublic';

/** Opens a route to callers without a token. Every other route and socket event needs an active user. */
export function Public(): MethodDecorator {
  return applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiOperation({ security: [] }));
}

/** Admits accounts in these states as well as active ones. */
export const AllowAccountStates = Reflector.createDecorator<AccountState[]>();

import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

/** `onboarding`: the account has no profile yet. `suspended`: a moderator hid the user. */
export type AccountState = 'onboarding' | 'active' | 'suspended';

/** The authenticated sender of a request or socket event. */
export interface Caller {
  userId: string;
  sessionId: string;
  accountState: AccountState;
}

export type AuthenticatedRequest = Request & { caller: Caller };

export function getCaller(context: ExecutionContext): Caller {
  return context.getType() === 'ws'
    ? context.switchToWs().getClient<{ data: { caller: Caller } }>().data.caller
    : context.switchToHttp().getRequest<AuthenticatedRequest>().caller;
}

export const CurrentCaller = createParamDecorator((_data, context) => getCaller(context));

export const CurrentUserId = createParamDecorator((_data, context) => getCaller(context).userId);

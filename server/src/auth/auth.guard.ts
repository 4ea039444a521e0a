import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../errors/api-error.js';
import { AllowAccountStates, IS_PUBLIC_KEY } from './access.decorators.js';
import { type AuthenticatedRequest, type Caller, getCaller } from './caller.js';
import { SessionsService } from './sessions.service.js';

/** Reads the session on every request and socket event, so that sign-out and moderation apply at once. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    if (this.reflector.get<boolean>(IS_PUBLIC_KEY, handler)) return true;

    const { userId, accountState } = await this.authenticateCaller(context);
    const allowedStates = this.reflector.get(AllowAccountStates, handler) ?? [];
    if (accountState === 'active' || allowedStates.includes(accountState)) return true;
    throw accountState === 'suspended'
      ? new ApiError('account_suspended', `User ${userId} is suspended`)
      : new ApiError('profile_required', `User ${userId} has no profile; call PUT /me/profile first`);
  }

  private async authenticateCaller(context: ExecutionContext): Promise<Caller> {
    if (context.getType() === 'ws') return this.sessions.getSessionCaller(getCaller(context).sessionId);

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    request.caller = await this.sessions.authenticateToken(accessToken);
    return request.caller;
  }
}

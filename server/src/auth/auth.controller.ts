import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Responds, RespondsNoContent } from '../common/route.decorators.js';
import { AllowAccountStates, Public } from './access.decorators.js';
import {
  type AccessTokenDto,
  accessTokenSchema,
  type RefreshRequest,
  refreshRequestSchema,
  type RequestCodeRequest,
  requestCodeRequestSchema,
  type TokensDto,
  tokensSchema,
  type VerifyCodeRequest,
  verifyCodeRequestSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { type Caller, CurrentCaller } from './caller.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('request')
  @Public()
  @RespondsNoContent()
  requestCode(
    @Body({ schema: requestCodeRequestSchema }) request: RequestCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.auth.requestCode(request, ipAddress);
  }

  @Post('verify')
  @Public()
  @Responds(tokensSchema)
  verifyCode(@Body({ schema: verifyCodeRequestSchema }) request: VerifyCodeRequest): Promise<TokensDto> {
    return this.auth.signIn(request);
  }

  @Post('refresh')
  @Public()
  @Responds(accessTokenSchema)
  refreshSession(@Body({ schema: refreshRequestSchema }) request: RefreshRequest): Promise<AccessTokenDto> {
    return this.sessions.refreshSession(request.refreshToken);
  }

  @Post('sign-out')
  @AllowAccountStates(['onboarding', 'suspended'])
  @RespondsNoContent()
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.sessions.revokeSession(caller.sessionId);
  }
}

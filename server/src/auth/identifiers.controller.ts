import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Responds, RespondsNoContent } from '../common/route.decorators.js';
import { type AccountDto, accountSchema } from '../users/users.schemas.js';
import {
  type RequestCodeRequest,
  requestCodeRequestSchema,
  type VerifyCodeRequest,
  verifyCodeRequestSchema,
} from './auth.schemas.js';
import { CurrentUserId } from './caller.js';
import { IdentifiersService } from './identifiers.service.js';

@Controller('me/identifiers')
export class IdentifiersController {
  constructor(private readonly identifiers: IdentifiersService) {}

  @Post('request')
  @RespondsNoContent()
  requestIdentifierCode(
    @CurrentUserId() userId: string,
    @Body({ schema: requestCodeRequestSchema }) request: RequestCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.identifiers.requestCode(userId, request, ipAddress);
  }

  @Post('verify')
  @Responds(accountSchema)
  verifyIdentifierCode(
    @CurrentUserId() userId: string,
    @Body({ schema: verifyCodeRequestSchema }) request: VerifyCodeRequest,
  ): Promise<AccountDto> {
    return this.identifiers.changeIdentifier(userId, request);
  }
}

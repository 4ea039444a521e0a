import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { Account } from './account.entity.js';
import type { RequestCodeRequest, TokensDto, VerifyCodeRequest } from './auth.schemas.js';
import { type Identifier, parseIdentifier } from './identifier.js';
import { SessionsService } from './sessions.service.js';
import { VerificationCodesService } from './verification-codes.service.js';

@Injectable()
export class AuthService {
  constructor(
    @InjectRepository(Account) private readonly accounts: Repository<Account>,
    private readonly codes: VerificationCodesService,
    private readonly sessions: SessionsService,
  ) {}

  /** Reads no account, so the response is the same for known and unknown identifiers. */
  async requestCode(request: RequestCodeRequest, ipAddress: string): Promise<void> {
    await this.codes.issueCode(parseIdentifier(request.identifier), request.language ?? 'th', ipAddress);
  }

  async signIn(request: VerifyCodeRequest): Promise<TokensDto> {
    const identifier = parseIdentifier(request.identifier);
    await this.codes.consumeCode(identifier, request.code);
    const account = await this.findOrCreateAccount(identifier);
    return this.sessions.createSession(account.id);
  }

  private async findOrCreateAccount({ kind, value }: Identifier): Promise<Account> {
    await this.accounts
      .createQueryBuilder()
      .insert()
      .values({ [kind]: value })
      .orIgnore()
      .execute();
    return this.accounts.findOneByOrFail({ [kind]: value });
  }
}

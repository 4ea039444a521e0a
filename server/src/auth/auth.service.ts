import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { lockIdentifier } from './account-locks.js';
import { Account } from './account.entity.js';
import type { RequestCodeRequest, TokensDto, VerifyCodeRequest } from './auth.schemas.js';
import { type Identifier, parseIdentifier } from './identifier.js';
import { RetainedIdentifiersService } from './retained-identifiers.service.js';
import { SessionsService } from './sessions.service.js';
import { VerificationCodesService } from './verification-codes.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly manager: EntityManager,
    private readonly codes: VerificationCodesService,
    private readonly retainedIdentifiers: RetainedIdentifiersService,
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

  private findOrCreateAccount(identifier: Identifier): Promise<Account> {
    return this.manager.transaction(async (manager) => {
      const column = { [identifier.kind]: identifier.value };
      await lockIdentifier(manager, identifier);
      const account =
        (await manager.findOneBy(Account, column)) ?? (await manager.save(manager.create(Account, column)));
      await this.retainedIdentifiers.claimIdentifier(manager, identifier, account.id);
      return account;
    });
  }
}

import { Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { FieldError } from '../errors/api-error.js';
import { ProfileService } from '../users/profile.service.js';
import { User } from '../users/user.entity.js';
import type { AccountDto } from '../users/users.schemas.js';
import { lockAccount, lockIdentifier } from './account-locks.js';
import { Account } from './account.entity.js';
import type { RequestCodeRequest, VerifyCodeRequest } from './auth.schemas.js';
import { parseIdentifier } from './identifier.js';
import { RetainedIdentifiersService } from './retained-identifiers.service.js';
import { VerificationCodesService } from './verification-codes.service.js';

@Injectable()
export class IdentifiersService {
  constructor(
    private readonly manager: EntityManager,
    private readonly codes: VerificationCodesService,
    private readonly profiles: ProfileService,
    private readonly retainedIdentifiers: RetainedIdentifiersService,
  ) {}

  async requestCode(userId: string, request: RequestCodeRequest, ipAddress: string): Promise<void> {
    const { language } = await this.manager.findOneByOrFail(User, { id: userId });
    await this.codes.issueCode(parseIdentifier(request.identifier), request.language ?? language, ipAddress);
  }

  /** The code is checked first, so only the identifier's holder learns that another account uses it. */
  async changeIdentifier(userId: string, request: VerifyCodeRequest): Promise<AccountDto> {
    const identifier = parseIdentifier(request.identifier);
    await this.codes.consumeCode(identifier, request.code);

    await this.manager.transaction(async (manager) => {
      const column = { [identifier.kind]: identifier.value };
      await lockIdentifier(manager, identifier);
      await lockAccount(manager, userId);
      if (await manager.existsBy(Account, { ...column, id: Not(userId) })) {
        throw new FieldError(
          'identifier_taken',
          'identifier',
          `${identifier.value} belongs to another account`,
        );
      }
      await this.retainedIdentifiers.claimIdentifier(manager, identifier, userId);
      await manager.update(Account, userId, column);
    });
    return this.profiles.getAccount(userId);
  }
}

import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import dayjs from 'dayjs';
import { LessThan, MoreThan, Repository } from 'typeorm';
import { APP_OPTIONS, type AppOptions } from '../config/app-options.js';
import { FieldError } from '../errors/api-error.js';
import { RateLimiter } from '../rate-limits/rate-limiter.service.js';
import type { RateLimitName } from '../rate-limits/rate-limits.js';
import type { Language } from '../users/user.entity.js';
import { CODE_LIFETIME_MINUTES, CodeDeliveryService } from './code-delivery.service.js';
import type { Identifier } from './identifier.js';
import { KeyedHasher } from './keyed-hasher.service.js';
import { VerificationCode } from './verification-code.entity.js';

const MAX_ATTEMPTS = 5;

/** Issues and checks the one-time codes that prove ownership of an identifier. */
@Injectable()
export class VerificationCodesService {
  constructor(
    @InjectRepository(VerificationCode) private readonly codes: Repository<VerificationCode>,
    @Inject(APP_OPTIONS) private readonly options: AppOptions,
    private readonly delivery: CodeDeliveryService,
    private readonly hasher: KeyedHasher,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** A request that sends no code counts toward no limit and leaves the previous code valid. */
  async issueCode(identifier: Identifier, language: Language, ipAddress: string): Promise<void> {
    const identifierHash = this.hasher.hashIdentifier(identifier);
    const limits: [RateLimitName, string][] = [
      ['codeResend', identifierHash],
      ['codesPerHour', identifierHash],
      ['codesPerDay', identifierHash],
      ['codesPerIpAddress', ipAddress],
    ];
    if (identifier.kind === 'phone') limits.push(['smsPerDay', 'total']);

    const code = this.options.generateCode(identifier.value);
    const consumedLimits: typeof limits = [];
    try {
      for (const limit of limits) {
        consumedLimits.push(limit);
        await this.rateLimiter.consumePoints(...limit);
      }
      await this.delivery.deliverCode(identifier, code, language);
    } catch (error) {
      await Promise.all(consumedLimits.map((limit) => this.rateLimiter.refundPoints(...limit)));
      throw error;
    }

    const codeHash = this.hasher.hashCode(identifier, code);
    const expiresAt = dayjs().add(CODE_LIFETIME_MINUTES, 'minute').toDate();
    await this.codes.upsert({ identifierHash, codeHash, attemptCount: 0, expiresAt }, ['identifierHash']);
  }

  /** Resolves once for a correct code, and throws for every other attempt. */
  async consumeCode(identifier: Identifier, code: string): Promise<void> {
    const identifierHash = this.hasher.hashIdentifier(identifier);
    const unexpiredCode = { identifierHash, expiresAt: MoreThan(new Date()) };

    // One conditional UPDATE counts the attempt, so concurrent guesses cannot exceed MAX_ATTEMPTS.
    const attempt = await this.codes.increment(
      { ...unexpiredCode, attemptCount: LessThan(MAX_ATTEMPTS) },
      'attemptCount',
      1,
    );
    if (!attempt.affected) {
      throw (await this.codes.existsBy(unexpiredCode))
        ? new FieldError('code_attempts_exceeded', 'code', `All ${MAX_ATTEMPTS} attempts are used`)
        : new FieldError('code_expired', 'code', 'The identifier has no unexpired code');
    }

    const deletion = await this.codes.delete({
      identifierHash,
      codeHash: this.hasher.hashCode(identifier, code),
    });
    if (!deletion.affected) throw new FieldError('code_invalid', 'code', 'The code does not match');
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.codes.delete({ expiresAt: LessThan(new Date()) });
  }
}

import { Inject, Injectable } from '@nestjs/common';
import { mapValues } from 'es-toolkit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { APP_OPTIONS, type AppOptions } from '../config/app-options.js';
import { ApiError } from '../errors/api-error.js';
import type { RateLimitName } from './rate-limits.js';

/**
 * Counters in PostgreSQL, shared by all instances. Call it outside a transaction: it takes a pool connection
 * of its own, and transactions that each wait for a second connection exhaust the pool.
 */
@Injectable()
export class RateLimiter {
  private readonly limiters: Record<RateLimitName, RateLimiterPostgres>;

  constructor(dataSource: DataSource, @Inject(APP_OPTIONS) options: AppOptions) {
    this.limiters = mapValues(
      options.rateLimits,
      ({ points, durationSec }, name) =>
        new RateLimiterPostgres({
          storeClient: dataSource,
          storeType: 'typeorm',
          tableName: 'rate_limits',
          tableCreated: true,
          keyPrefix: name,
          points,
          duration: durationSec,
        }),
    );
  }

  /** Throws `rate_limited` when `key` has exceeded the limit. */
  async consumePoints(name: RateLimitName, key: string, points = 1): Promise<void> {
    const limiter = this.limiters[name];
    try {
      await limiter.consume(key, points);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const message = `Rate limit ${name} exceeded: at most ${limiter.points} in ${limiter.duration} s`;
      const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', message, { retryAfterSec });
    }
  }

  async refundPoints(name: RateLimitName, key: string, points = 1): Promise<void> {
    await this.limiters[name].reward(key, points);
  }
}

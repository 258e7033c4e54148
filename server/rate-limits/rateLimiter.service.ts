import {Inject, Injectable} from '@nestjs/common';
import type {CommonErrorCode} from '@tailspan/core/api/errors';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {DataSource, type EntityManager} from 'typeorm';
import {ApiException} from '../http/api.exception';
import {SETTINGS, type Settings} from '../settings/settings';
import {signText} from '../settings/signing';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/**
 * Counts in PostgreSQL, so that a limit holds across processes. It uses its own
 * connection from the pool: call it outside transactions.
 */
@Injectable()
export class RateLimiterService {
  private readonly counters: RateLimiterPostgres;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    dataSource: DataSource,
  ) {
    this.counters = new RateLimiterPostgres({
      storeClient: dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: '',
    });
  }

  /** Counts one use by the subject (an address, email or user id), and throws a 429 past the limit. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    const {consumedPoints, msBeforeNext} = await this.counters.penalty(
      this.getKey(limit, subject),
      1,
      {customDuration: limit.windowSeconds},
    );
    if (consumedPoints > limit.maxCount) {
      throw new ApiException<CommonErrorCode>(
        429,
        'rate_limited',
        'Too many attempts. Try again later.',
        {'Retry-After': String(Math.ceil(msBeforeNext / 1000))},
      );
    }
  }

  /** Takes back one use, for a limit that counts only failures or only successes. */
  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.counters.reward(this.getKey(limit, subject), 1, {
      customDuration: limit.windowSeconds,
    });
  }

  /** Deletes the subjects' counters of every limit, in the manager's transaction. */
  async deleteCounters(
    manager: EntityManager,
    subjects: string[],
  ): Promise<void> {
    await manager.query(
      "DELETE FROM rate_limits WHERE split_part(key, ':', 1) = ANY($1)",
      [subjects.map(subject => this.hashSubject(subject))],
    );
  }

  private getKey({name}: RateLimit, subject: string): string {
    return `${this.hashSubject(subject)}:${name}`;
  }

  /** Hashed, so that the table holds no email, phone number or IP address. */
  private hashSubject(subject: string): string {
    return signText(this.settings, 'rate limit', subject);
  }
}

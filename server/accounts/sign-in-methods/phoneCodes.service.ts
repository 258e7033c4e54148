import {Inject, Injectable, type OnModuleInit} from '@nestjs/common';
import {
  MAX_PHONE_CODE_FAILURES,
  PHONE_CODE_LIFETIME_MINUTES,
  type SignInMethodErrorCode,
} from '@tailspan/core/accounts/signInMethods';
import {DataSource, type EntityManager, MoreThan} from 'typeorm';
import {ExpiredRowsService} from '../../jobs/expiredRows.service';
import {
  type RateLimit,
  RateLimiterService,
} from '../../rate-limits/rateLimiter.service';
import {SETTINGS, type Settings} from '../../settings/settings';
import {signText} from '../../settings/signing';
import {SmsService} from '../../sms/sms.service';
import type {Caller} from './caller';
import {generatePhoneCode} from './generatePhoneCode';
import {PhoneCodeEntity} from './phoneCode.entity';
import {
  CODES_PER_CALLER,
  DAILY_CODES_PER_NUMBER,
  HOURLY_CODES_PER_NUMBER,
  LINK_CODES_PER_ACCOUNT,
} from './phoneCodeLimits';
import {
  PHONE_CODE_TEXT,
  type PhoneCodePurpose,
  UNKNOWN_NUMBER_TEXT,
} from './phoneCodeText';
import {SignInMethodException} from './signInMethod.exception';

/** A code is valid only in the scope that it was sent for. */
export interface CodeScope {
  purpose: PhoneCodePurpose;
  phone: string;
  /** The account that links or has the number; null for a sign-in by a number that no account has. */
  userId: string | null;
}

const listScopeLimits = ({purpose, phone, userId}: CodeScope) => {
  const limits: Array<[limit: RateLimit, subject: string]> = [
    [HOURLY_CODES_PER_NUMBER, phone],
    [DAILY_CODES_PER_NUMBER, phone],
  ];
  if (purpose === 'link-phone' && userId !== null) {
    limits.push([LINK_CODES_PER_ACCOUNT, userId]);
  }
  return limits;
};

/** Proves that the caller holds a phone number, by a random, single-use, expiring code. */
@Injectable()
export class PhoneCodesService implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly sms: SmsService,
    private readonly rateLimiter: RateLimiterService,
    private readonly expiredRows: ExpiredRowsService,
  ) {}

  onModuleInit(): void {
    this.expiredRows.registerEntity(PhoneCodeEntity);
  }

  /**
   * Replaces the scope's code, unless the send fails. Without a userId, the code is
   * stored and another text is sent, so that no status or timing differs from a known number's.
   */
  async sendCode(scope: CodeScope, caller: Caller): Promise<void> {
    if (!this.sms.isConfigured()) {
      throw new SignInMethodException('sms_not_configured');
    }
    await this.rateLimiter.consume(CODES_PER_CALLER, caller.clientAddress);
    for (const [limit, subject] of listScopeLimits(scope)) {
      await this.rateLimiter.consume(limit, subject);
    }
    const code = generatePhoneCode();
    await this.deliverText(
      scope,
      scope.userId === null
        ? UNKNOWN_NUMBER_TEXT[caller.language]
        : PHONE_CODE_TEXT[caller.language][scope.purpose](code),
    );
    const scopeHash = this.hashScope(scope);
    await this.dataSource.manager.upsert(
      PhoneCodeEntity,
      {
        scopeHash,
        userId: scope.userId,
        codeHash: this.hashCode(scopeHash, code),
        failureCount: 0,
        expiresAt: new Date(Date.now() + PHONE_CODE_LIFETIME_MINUTES * 60_000),
      },
      ['scopeHash'],
    );
  }

  /** Consumes the code, or throws `code_incorrect` or `code_expired`. */
  async redeemCode(scope: CodeScope, code: string): Promise<void> {
    const errorCode = await this.dataSource.transaction(manager =>
      this.recordAttempt(manager, this.hashScope(scope), code),
    );
    // Thrown after the commit, because a rollback would discard the failure count.
    if (errorCode) {
      throw new SignInMethodException(errorCode);
    }
  }

  private async deliverText(scope: CodeScope, text: string): Promise<void> {
    const isAccepted = await this.sms.sendSms({
      to: scope.phone,
      text,
      validityMinutes: PHONE_CODE_LIFETIME_MINUTES,
    });
    if (!isAccepted) {
      // Retries during a gateway outage must not lock the angler out afterwards.
      for (const [limit, subject] of listScopeLimits(scope)) {
        await this.rateLimiter.refund(limit, subject);
      }
      throw new SignInMethodException('sms_send_failed');
    }
  }

  /** Resolves to null if the code is correct. The row lock makes concurrent guesses count one by one. */
  private async recordAttempt(
    manager: EntityManager,
    scopeHash: string,
    code: string,
  ): Promise<SignInMethodErrorCode | null> {
    const row = await manager.findOne(PhoneCodeEntity, {
      where: {scopeHash, expiresAt: MoreThan(new Date())},
      lock: {mode: 'pessimistic_write'},
    });
    if (!row) {
      return 'code_expired';
    }
    const isCorrect = row.codeHash === this.hashCode(scopeHash, code);
    const failureCount = row.failureCount + 1;
    if (isCorrect || failureCount >= MAX_PHONE_CODE_FAILURES) {
      await manager.delete(PhoneCodeEntity, {scopeHash});
      return isCorrect ? null : 'code_expired';
    }
    await manager.update(PhoneCodeEntity, {scopeHash}, {failureCount});
    return 'code_incorrect';
  }

  private hashScope({purpose, phone, userId}: CodeScope): string {
    return signText(
      this.settings,
      'phone code scope',
      `${purpose} ${phone} ${userId}`,
    );
  }

  private hashCode(scopeHash: string, code: string): string {
    return signText(this.settings, 'phone code', `${scopeHash} ${code}`);
  }
}

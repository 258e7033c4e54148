import {Inject, Injectable, type OnModuleInit} from '@nestjs/common';
import {
  type AuthErrorCode,
  EMAIL_LINK_LIFETIME_MINUTES,
} from '@tailspan/core/auth/auth';
import {DataSource, type EntityManager, IsNull, MoreThan} from 'typeorm';
import {ApiException} from '../http/api.exception';
import type {Language} from '../http/language.decorator';
import {ExpiredRowsService} from '../jobs/expiredRows.service';
import {type MailMessage, MailService} from '../mail/mail.service';
import {
  type RateLimit,
  RateLimiterService,
} from '../rate-limits/rateLimiter.service';
import {SETTINGS, type Settings} from '../settings/settings';
import {EmailLinkEntity, type EmailLinkPurpose} from './emailLink.entity';
import {renderEmailLinkHtml} from './emailLinkHtml';
import {EMAIL_LINK_TEXT} from './emailLinkText';
import {generateToken, hashToken} from './tokens';

const LIFETIME_SECONDS = EMAIL_LINK_LIFETIME_MINUTES * 60;

// The window equals a link's lifetime, so an angler who is refused holds a valid link.
export const SENDS_PER_EMAIL: RateLimit = {
  name: 'email-link-recipient',
  maxCount: 5,
  windowSeconds: LIFETIME_SECONDS,
};

// Generous, because a mobile carrier puts many phones behind one address.
export const SENDS_PER_CALLER: RateLimit = {
  name: 'email-link-caller',
  maxCount: 60,
  windowSeconds: LIFETIME_SECONDS,
};

export const FAILED_ATTEMPTS_PER_CALLER: RateLimit = {
  name: 'email-link-attempt',
  maxCount: 30,
  windowSeconds: LIFETIME_SECONDS,
};

interface LinkScope {
  purpose: EmailLinkPurpose;
  /** Binds the link to one account; null for a sign-in. */
  userId: string | null;
  clientAddress: string;
}

export interface SendLinkRequest extends LinkScope {
  email: string;
  language: Language;
}

export interface RedeemLinkRequest extends LinkScope {
  token: string;
}

/** Proves that the caller reads an email address, by a random, single-use, expiring link. */
@Injectable()
export class EmailLinksService implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly mail: MailService,
    private readonly rateLimiter: RateLimiterService,
    private readonly expiredRows: ExpiredRowsService,
  ) {}

  onModuleInit(): void {
    this.expiredRows.registerEntity(EmailLinkEntity);
  }

  async sendLink(request: SendLinkRequest): Promise<void> {
    const {email, purpose, userId, clientAddress} = request;
    await this.rateLimiter.consume(SENDS_PER_CALLER, clientAddress);
    await this.rateLimiter.consume(SENDS_PER_EMAIL, email);
    const token = generateToken();
    await this.dataSource.manager.insert(EmailLinkEntity, {
      tokenHash: hashToken(token),
      purpose,
      email,
      userId,
      expiresAt: new Date(Date.now() + LIFETIME_SECONDS * 1000),
    });
    try {
      await this.mail.sendMail(this.createMessage(request, token));
    } catch (error) {
      // Retries during an SMTP outage must not lock the angler out afterwards.
      await this.rateLimiter.refund(SENDS_PER_EMAIL, email);
      throw error;
    }
  }

  /** Consumes the link and runs applyEmail in one transaction, so a failure leaves the link usable. */
  async redeemLink<TResult>(
    {token, purpose, userId, clientAddress}: RedeemLinkRequest,
    applyEmail: (manager: EntityManager, email: string) => Promise<TResult>,
  ): Promise<TResult> {
    await this.rateLimiter.consume(FAILED_ATTEMPTS_PER_CALLER, clientAddress);
    const tokenHash = hashToken(token);
    const result = await this.dataSource.transaction(async manager => {
      const link = await manager.findOne(EmailLinkEntity, {
        where: {
          tokenHash,
          purpose,
          userId: userId ?? IsNull(),
          expiresAt: MoreThan(new Date()),
        },
        lock: {mode: 'pessimistic_write'},
      });
      if (!link) {
        throw new ApiException<AuthErrorCode>(
          400,
          'link_invalid',
          'This link has expired or was already used. Ask for a new one.',
        );
      }
      await manager.delete(EmailLinkEntity, {tokenHash});
      return applyEmail(manager, link.email);
    });
    await this.rateLimiter.refund(FAILED_ATTEMPTS_PER_CALLER, clientAddress);
    return result;
  }

  renderLinkPage(
    purpose: EmailLinkPurpose,
    language: Language,
    token: string,
  ): string {
    const appUrl = `${this.settings.APP_LINK_PREFIX}${purpose}?token=${encodeURIComponent(token)}`;
    return renderEmailLinkHtml(purpose, language, appUrl);
  }

  private createMessage(
    {email, purpose, language}: SendLinkRequest,
    token: string,
  ): MailMessage {
    const {titles, instruction, validity} = EMAIL_LINK_TEXT[language];
    const pageUrl = `${this.settings.PUBLIC_URL}/auth/link/${purpose}?token=${token}`;
    return {
      to: email,
      subject: titles[purpose],
      text: [instruction, pageUrl, validity].join('\n\n'),
      html: renderEmailLinkHtml(purpose, language, pageUrl),
    };
  }
}

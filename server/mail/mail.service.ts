import {Inject, Injectable, Logger} from '@nestjs/common';
import type {AuthErrorCode} from '@tailspan/core/auth/auth';
import {createTransport} from 'nodemailer';
import {ApiException} from '../http/api.exception';
import {getErrorCode} from '../logging/getErrorCode';
import {SETTINGS, type Settings} from '../settings/settings';

// Shorter than the app's request timeout, so that the app receives the error code.
const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  /** Any user text in it must have passed through escapeHtml. */
  html?: string;
}

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transport;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    this.transport = createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  /** Throws a 502 `mail_send_failed` unless the SMTP server accepts the message. */
  async sendMail({to, ...content}: MailMessage): Promise<void> {
    try {
      await this.transport.sendMail({
        ...content,
        from: this.settings.MAIL_FROM,
        to: {name: '', address: to},
      });
    } catch (error) {
      // The error's message can quote the recipient.
      this.logger.warn({msg: 'Mail not sent', code: getErrorCode(error)});
      throw new ApiException<AuthErrorCode>(
        502,
        'mail_send_failed',
        'The email could not be sent. Try again.',
      );
    }
  }
}

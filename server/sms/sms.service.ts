import {Inject, Injectable, Logger} from '@nestjs/common';
import axios from 'axios';
import {getErrorCode} from '../logging/getErrorCode';
import {SETTINGS, type Settings} from '../settings/settings';

// Shorter than the app's request timeout, so that the app receives the error code.
const REQUEST_TIMEOUT_MS = 8000;

const GSM_CODING = 0;
const UCS2_CODING = 2;

/** A subset of the GSM alphabet. Under GSM_CODING, Kannel sends "?" for a letter such as "ó". */
const GSM_TEXT_PATTERN = /^[\w .,:!?-]*$/;

export interface SmsMessage {
  /** In E.164 form. */
  to: string;
  text: string;
  /** The message is dropped if it cannot be delivered in this time. */
  validityMinutes: number;
}

/** A client of Kannel's sendsms HTTP interface. */
@Injectable()
export class SmsService {
  private readonly logger = new Logger(SmsService.name);

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  isConfigured(): boolean {
    return this.settings.SMS_GATEWAY_URL !== undefined;
  }

  /** Resolves to whether the gateway accepted the message. */
  async sendSms({to, text, validityMinutes}: SmsMessage): Promise<boolean> {
    try {
      await axios.get(`${this.settings.SMS_GATEWAY_URL}/cgi-bin/sendsms`, {
        params: {
          username: this.settings.SMS_USERNAME,
          password: this.settings.SMS_PASSWORD,
          from: this.settings.SMS_FROM,
          to,
          text,
          charset: 'UTF-8',
          coding: GSM_TEXT_PATTERN.test(text) ? GSM_CODING : UCS2_CODING,
          validity: validityMinutes,
        },
        validateStatus: status => status === 202,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return true;
    } catch (error) {
      // The error holds the request, and so the password, the number and the text.
      this.logger.warn({
        msg: 'SMS not sent',
        code: getErrorCode(error),
        status: axios.isAxiosError(error) ? error.status : undefined,
      });
      return false;
    }
  }
}

import {type InferType, object, string} from 'yup';
import {type Account, unitSystemSchema} from '../accounts/account';
import {emailSchema} from '../api/fields';

export const EMAIL_LINK_LIFETIME_MINUTES = 15;

export type AuthErrorCode =
  /** 400: the link is unknown, already used or expired. */
  | 'link_invalid'
  /** 502: the SMTP server did not accept the message; the request can be retried. */
  | 'mail_send_failed';

/** `POST /auth/email-link`; returns 204 whether or not the account exists. */
export const emailLinkRequestSchema = object({email: emailSchema});

export type EmailLinkRequest = InferType<typeof emailLinkRequestSchema>;

export const linkTokenSchema = string()
  .trim()
  .required('required')
  .max(200, 'too_long');

/** `POST /auth/verify`; returns a SignInResult. */
export const verifyRequestSchema = object({
  token: linkTokenSchema,
  /** The units of the phone's region; applied only to a new account. */
  units: unitSystemSchema,
});

export type VerifyRequest = InferType<typeof verifyRequestSchema>;

export interface SignInResult {
  /** Sent as `Authorization: Bearer <sessionToken>`. */
  sessionToken: string;
  account: Account;
  isNewAccount: boolean;
}

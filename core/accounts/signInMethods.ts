import {type InferType, object, string} from 'yup';
import {linkTokenSchema} from '../auth/auth';
import {createPhoneSchema} from './phoneNumber';

export const MAX_EMAIL_COUNT = 5;
export const PHONE_CODE_LENGTH = 6;
export const PHONE_CODE_LIFETIME_MINUTES = 10;
export const MAX_PHONE_CODE_FAILURES = 5;

export const SIGN_IN_METHOD_ERRORS = {
  code_incorrect: {statusCode: 400, message: 'The code is incorrect'},
  code_expired: {
    statusCode: 400,
    message: 'The code has expired, was already used or had too many tries',
  },
  email_in_use: {
    statusCode: 409,
    message: 'This email belongs to another account',
  },
  phone_in_use: {
    statusCode: 409,
    message: 'This phone number belongs to another account',
  },
  last_email: {statusCode: 409, message: 'The last email cannot be removed'},
  too_many_emails: {
    statusCode: 409,
    message: `An account can have at most ${MAX_EMAIL_COUNT} emails`,
  },
  sms_send_failed: {
    statusCode: 502,
    message: 'The SMS could not be sent. Try again.',
  },
  sms_not_configured: {
    statusCode: 503,
    message: 'This server has no SMS gateway',
  },
};

export type SignInMethodErrorCode = keyof typeof SIGN_IN_METHOD_ERRORS;

/** `POST /auth/phone/send` and `POST /auth/phone/sign-in/send`; both return 204. */
export const phoneCodeRequestSchema = object({phone: createPhoneSchema()});

export type PhoneCodeRequest = InferType<typeof phoneCodeRequestSchema>;

/** `POST /auth/phone/verify` returns the Account, and `POST /auth/phone/sign-in/verify` a SignInResult. */
export const phoneVerificationSchema = phoneCodeRequestSchema.shape({
  code: string()
    .transform((text: string) => text && text.replace(/[\s-]/g, ''))
    .required('required')
    .matches(new RegExp(`^\\d{${PHONE_CODE_LENGTH}}$`), 'invalid_code'),
});

export type PhoneVerification = InferType<typeof phoneVerificationSchema>;

/** `POST /auth/email/verify`; returns the Account. */
export const emailVerificationSchema = object({token: linkTokenSchema});

export type EmailVerification = InferType<typeof emailVerificationSchema>;

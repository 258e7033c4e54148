import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  numberTitle: {
    id: 'phoneSignIn.numberTitle',
    defaultMessage: 'What’s your number?',
  },
  numberDescription: {
    id: 'phoneSignIn.numberDescription',
    defaultMessage:
      'Use the number that you added under Settings → Sign-in Methods. New here? Go back and start with your email.',
  },
  phone: {id: 'phoneSignIn.phone', defaultMessage: 'Mobile number'},
  phoneHint: {
    id: 'phoneSignIn.phoneHint',
    defaultMessage: 'From another country? Start with + and its code.',
  },
  sendCode: {id: 'phoneSignIn.sendCode', defaultMessage: 'Send the code'},
  codeTitle: {
    id: 'phoneSignIn.codeTitle',
    defaultMessage: 'Check your messages',
  },
  codeDescription: {
    id: 'phoneSignIn.codeDescription',
    defaultMessage:
      'If {phone} belongs to a Tailspan account, we’ve sent it a code.',
  },
  code: {id: 'phoneSignIn.code', defaultMessage: 'Code'},
  codeHint: {
    id: 'phoneSignIn.codeHint',
    defaultMessage: '{length} digits. It works for {minutes} minutes.',
  },
  verify: {id: 'phoneSignIn.verify', defaultMessage: 'Verify'},
  resend: {id: 'phoneSignIn.resend', defaultMessage: 'Send a new code'},
  resendDelay: {
    id: 'phoneSignIn.resendDelay',
    defaultMessage: 'Send a new code in {seconds} s',
  },
  resent: {
    id: 'phoneSignIn.resent',
    defaultMessage: 'A new code is on its way.',
  },
  changeNumber: {
    id: 'phoneSignIn.changeNumber',
    defaultMessage: 'Use another number',
  },
});

export const phoneErrorMessages = defineMessages({
  invalid_phone: {
    id: 'phoneSignIn.error.invalidPhone',
    defaultMessage:
      'That isn’t a mobile number. Check it, or start with + and your country code.',
  },
  invalid_code: {
    id: 'phoneSignIn.error.invalidCode',
    defaultMessage: 'Enter the 6 digits from the message.',
  },
  code_incorrect: {
    id: 'phoneSignIn.error.codeIncorrect',
    defaultMessage: 'That code isn’t right. Check the newest message.',
  },
  code_expired: {
    id: 'phoneSignIn.error.codeExpired',
    defaultMessage:
      'That code has expired or had too many tries. Ask for a new one.',
  },
  phone_in_use: {
    id: 'phoneSignIn.error.phoneInUse',
    defaultMessage:
      'This number belongs to another Tailspan account. Remove it there first.',
  },
  sms_send_failed: {
    id: 'phoneSignIn.error.smsSendFailed',
    defaultMessage:
      'The message couldn’t be sent. Check the number and try again.',
  },
  sms_not_configured: {
    id: 'phoneSignIn.error.smsNotConfigured',
    defaultMessage:
      'Tailspan can’t send text messages at the moment. Use your email instead.',
  },
  rate_limited: {
    id: 'phoneSignIn.error.rateLimited',
    defaultMessage:
      'You’ve asked for too many codes. Try again later; your email still signs you in.',
  },
});

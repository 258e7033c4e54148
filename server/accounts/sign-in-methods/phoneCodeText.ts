import type {Language} from '../../http/language.decorator';

export type PhoneCodePurpose = 'sign-in' | 'link-phone';

/** Each fits one SMS: 160 characters, or 70 with an accent. The code comes first, for notification previews. */
export const PHONE_CODE_TEXT: Record<
  Language,
  Record<PhoneCodePurpose, (code: string) => string>
> = {
  en: {
    'sign-in': code =>
      `${code} is your Tailspan sign-in code. Do not share it.`,
    'link-phone': code =>
      `${code} is your code to add this number to Tailspan. Do not share it.`,
  },
  es: {
    'sign-in': code =>
      `${code} es tu código para entrar en Tailspan. No lo compartas.`,
    'link-phone': code =>
      `${code}: código para añadir tu número a Tailspan. No lo compartas.`,
  },
};

/** Sent instead of a sign-in code for a number that no account has. */
export const UNKNOWN_NUMBER_TEXT: Record<Language, string> = {
  en: 'No Tailspan account has this number. Sign in by email, then add it in Settings.',
  es: 'Este número no tiene cuenta de Tailspan. Entra con tu correo.',
};

/** Translations by message id. English is empty because it is each message's defaultMessage. */
export const catalogues = {
  en: {},
  es: {},
} satisfies Record<string, Record<string, string>>;

export type Language = keyof typeof catalogues;

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

export const DEFAULT_LANGUAGE: Language = 'en';

export const isSupportedLanguage = (code: string): code is Language =>
  code in catalogues;

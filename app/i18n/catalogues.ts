import esMessages from './es/messages.json';
import esSpeciesNames from './es/speciesNames.json';

/** Translations by message id. English is empty because it is each message's defaultMessage. */
export const catalogues = {
  en: {},
  es: esMessages,
} satisfies Record<string, Record<string, string>>;

export type Language = keyof typeof catalogues;

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

/** Common names by species code. A species that is absent keeps the name in the server's table. */
export const SPECIES_NAMES: Record<
  Language,
  Partial<Record<string, string>>
> = {
  en: {},
  es: esSpeciesNames,
};

export const DEFAULT_LANGUAGE: Language = 'en';

export const isSupportedLanguage = (code: string): code is Language =>
  code in catalogues;

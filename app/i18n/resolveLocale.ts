import type {LanguagePreference} from '../store/preferences';
import {
  DEFAULT_LANGUAGE,
  isSupportedLanguage,
  type Language,
} from './catalogues';

const getLanguageCode = (languageTag: string) => languageTag.split('-')[0];

/** Selects the catalogue, and the phone's regional variant of it for dates and numbers. */
export const resolveLocale = (
  preference: LanguagePreference,
  phoneLanguageTags: string[],
): {language: Language; locale: string} => {
  const phoneLanguage = phoneLanguageTags
    .map(getLanguageCode)
    .find(isSupportedLanguage);
  const language =
    preference === 'system' ? (phoneLanguage ?? DEFAULT_LANGUAGE) : preference;
  const locale =
    phoneLanguageTags.find(tag => getLanguageCode(tag) === language) ??
    language;
  return {language, locale};
};

import {getCountry, getLocales} from 'react-native-localize';
import type {Region} from '../region';

export const nativeRegion: Region = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getCountryCode: getCountry,
};

import type {Region} from '../../../app/device/region';

export const browserRegion: Region = {
  getLanguageTags: () => [...navigator.languages],
  getCountryCode: () =>
    new Intl.Locale(navigator.language).maximize().region ?? 'US',
};

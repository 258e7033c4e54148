import {useDevice} from '../device/useDevice';
import {useAppSelector} from '../store/hooks';
import {selectLanguagePreference} from '../store/preferences';
import {resolveLocale} from './resolveLocale';

export const useLocale = () => {
  const {region} = useDevice();
  const preference = useAppSelector(selectLanguagePreference);
  return resolveLocale(preference, region.getLanguageTags());
};

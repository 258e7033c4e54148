import type {PropsWithChildren} from 'react';
import {IntlProvider} from 'react-intl';
import {useDevice} from '../device/useDevice';
import {useAppSelector} from '../store/hooks';
import {selectLanguagePreference} from '../store/preferences';
import {catalogues} from './catalogues';
import {resolveLocale} from './resolveLocale';

export const LocaleProvider = ({children}: PropsWithChildren) => {
  const {region} = useDevice();
  const preference = useAppSelector(selectLanguagePreference);
  const {language, locale} = resolveLocale(
    preference,
    region.getLanguageTags(),
  );

  // With defaultLocale equal to locale, react-intl uses defaultMessage without logging an error.
  return (
    <IntlProvider
      locale={locale}
      defaultLocale={locale}
      messages={catalogues[language]}>
      {children}
    </IntlProvider>
  );
};

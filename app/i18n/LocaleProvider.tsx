import type {PropsWithChildren} from 'react';
import {IntlProvider} from 'react-intl';
import {catalogues} from './catalogues';
import {useLocale} from './useLocale';

export const LocaleProvider = ({children}: PropsWithChildren) => {
  const {language, locale} = useLocale();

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

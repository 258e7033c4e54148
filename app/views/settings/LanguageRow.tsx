import {useIntl} from 'react-intl';
import {isSupportedLanguage, LANGUAGE_NAMES} from '../../i18n/catalogues';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  type LanguagePreference,
  selectLanguagePreference,
  setLanguagePreference,
} from '../../store/preferences';
import {ChoiceRow} from './ChoiceRow';
import {messages} from './messages';
import {createSystemChoice} from './systemChoice';

const LANGUAGE_CHOICES = Object.keys(LANGUAGE_NAMES)
  .filter(isSupportedLanguage)
  .map(language => ({value: language, label: LANGUAGE_NAMES[language]}));

export const LanguageRow = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectLanguagePreference);

  return (
    <ChoiceRow<LanguagePreference>
      icon="global"
      label={intl.formatMessage(messages.language)}
      choices={[createSystemChoice(intl), ...LANGUAGE_CHOICES]}
      value={preference}
      onChange={language => dispatch(setLanguagePreference(language))}
    />
  );
};

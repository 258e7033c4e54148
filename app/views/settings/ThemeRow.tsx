import {useIntl} from 'react-intl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectThemePreference,
  setThemePreference,
  type ThemePreference,
} from '../../store/preferences';
import {ChoiceRow} from './ChoiceRow';
import {messages} from './messages';
import {createSystemChoice} from './systemChoice';

export const ThemeRow = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);

  return (
    <ChoiceRow<ThemePreference>
      icon="bg-colors"
      label={intl.formatMessage(messages.theme)}
      choices={[
        createSystemChoice(intl),
        {value: 'light', label: intl.formatMessage(messages.lightTheme)},
        {value: 'dark', label: intl.formatMessage(messages.darkTheme)},
      ]}
      value={preference}
      onChange={theme => dispatch(setThemePreference(theme))}
    />
  );
};

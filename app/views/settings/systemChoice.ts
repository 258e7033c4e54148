import type {IntlShape} from 'react-intl';
import type {Choice} from '../../components/forms/ChoiceSquares';
import {messages} from './messages';

export const createSystemChoice = (intl: IntlShape): Choice<'system'> => ({
  value: 'system',
  label: intl.formatMessage(messages.system),
  caption: intl.formatMessage(messages.systemCaption),
});

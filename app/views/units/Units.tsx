import {UNIT_SYSTEMS} from '@tailspan/core/units/unitSystem';
import {useIntl} from 'react-intl';
import {ChoiceSquares} from '../../components/forms/ChoiceSquares';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {useAccountContext} from '../../session/hooks';
import {editAccount} from '../../sync/accounts/editAccount';
import {RefusedEditBanner} from '../settings/RefusedEditBanner';
import {messages, unitSystemCaptions, unitSystemMessages} from './messages';
import {UnitExamples} from './UnitExamples';

export const Units = () => {
  const intl = useIntl();
  const context = useAccountContext();
  const unitSystem = useUnitSystem();
  const [saveEdit] = useAsyncAction(editAccount);

  const choices = UNIT_SYSTEMS.map(value => ({
    value,
    label: intl.formatMessage(unitSystemMessages[value]),
    caption: intl.formatMessage(unitSystemCaptions[value]),
  }));

  return (
    <Screen>
      <RefusedEditBanner />
      <Text color="secondaryText">
        {intl.formatMessage(messages.description)}
      </Text>
      <ChoiceSquares
        label={intl.formatMessage(messages.title)}
        choices={choices}
        value={unitSystem}
        onChange={units => saveEdit(context, {units})}
      />
      <UnitExamples />
    </Screen>
  );
};

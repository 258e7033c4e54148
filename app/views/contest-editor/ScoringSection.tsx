import {
  type ContestSettings,
  MAX_COUNTED_ENTRIES,
  type ScoringMode,
} from '@tailspan/core/contests/contest';
import {useFormikContext} from 'formik';
import {useIntl} from 'react-intl';
import {ChoiceSquares} from '../../components/forms/ChoiceSquares';
import {Section} from '../../components/forms/Section';
import {Text} from '../../components/Text';
import type {ContestFormProps} from './formProps';
import {messages} from './messages';
import {SpeciesField} from './SpeciesField';
import {Stepper} from './Stepper';

export const ScoringSection = ({savedContest}: ContestFormProps) => {
  const intl = useIntl();
  const {values, setFieldValue} = useFormikContext<ContestSettings>();
  const isLocked = savedContest?.areRulesLocked ?? false;
  const title = intl.formatMessage(messages.scoring);

  return (
    <Section title={title}>
      <ChoiceSquares<ScoringMode>
        label={title}
        choices={[
          {
            value: 'length',
            icon: 'column-width',
            label: intl.formatMessage(messages.length),
            caption: intl.formatMessage(messages.lengthCaption),
          },
          {
            value: 'percentRecord',
            icon: 'percentage',
            label: intl.formatMessage(messages.percentRecord),
            caption: intl.formatMessage(messages.percentRecordCaption),
          },
        ]}
        value={values.scoring}
        disabled={isLocked}
        onChange={scoring => setFieldValue('scoring', scoring)}
      />
      {values.scoring === 'percentRecord' && (
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(messages.recordHint)}
        </Text>
      )}
      <Stepper
        label={intl.formatMessage(messages.maxCounted)}
        hint={intl.formatMessage(messages.maxCountedHint)}
        value={values.maxCounted}
        valueText={intl.formatNumber(values.maxCounted)}
        minimum={1}
        maximum={MAX_COUNTED_ENTRIES}
        disabled={isLocked}
        onChange={maxCounted => setFieldValue('maxCounted', maxCounted)}
      />
      <SpeciesField disabled={isLocked} />
    </Section>
  );
};

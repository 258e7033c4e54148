import type {ContestVisibility} from '@tailspan/core/contests/contest';
import {isVisibilityLocked} from '@tailspan/core/contests/editRules';
import {useField} from 'formik';
import {useIntl} from 'react-intl';
import {ChoiceSquares} from '../../components/forms/ChoiceSquares';
import {Section} from '../../components/forms/Section';
import {contestErrorMessages} from '../contests/errorMessages';
import {messages as contestsMessages} from '../contests/messages';
import type {ContestFormProps} from './formProps';
import {messages} from './messages';

export const VisibilitySection = ({savedContest}: ContestFormProps) => {
  const intl = useIntl();
  const [{value}, , {setValue}] = useField<ContestVisibility>('visibility');
  const isLocked =
    savedContest !== undefined && isVisibilityLocked(savedContest);
  const title = intl.formatMessage(messages.visibility);
  return (
    <Section
      title={title}
      description={
        isLocked
          ? intl.formatMessage(contestErrorMessages.visibility_locked)
          : undefined
      }>
      <ChoiceSquares<ContestVisibility>
        label={title}
        choices={[
          {
            value: 'private',
            icon: 'lock',
            label: intl.formatMessage(contestsMessages.private),
            caption: intl.formatMessage(messages.privateCaption),
          },
          {
            value: 'public',
            icon: 'global',
            label: intl.formatMessage(contestsMessages.public),
            caption: intl.formatMessage(messages.publicCaption),
          },
        ]}
        value={value}
        disabled={isLocked}
        onChange={setValue}
      />
    </Section>
  );
};

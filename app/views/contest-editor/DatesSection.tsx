import {
  type ContestSettings,
  MAX_LATE_UPLOAD_HOURS,
} from '@tailspan/core/contests/contest';
import {isDeadlineLocked} from '@tailspan/core/contests/editRules';
import {useFormikContext} from 'formik';
import {useIntl} from 'react-intl';
import {DateInput} from '../../components/forms/DateInput';
import {Section} from '../../components/forms/Section';
import {contestErrorMessages} from '../contests/errorMessages';
import {useNowMs} from '../contests/useNowMs';
import type {ContestFormProps} from './formProps';
import {messages} from './messages';
import {Stepper} from './Stepper';

export const DatesSection = ({savedContest}: ContestFormProps) => {
  const intl = useIntl();
  const nowMs = useNowMs();
  const {values, errors, setFieldValue} = useFormikContext<ContestSettings>();
  const lockedContest = savedContest?.areRulesLocked ? savedContest : undefined;
  const isEndLocked =
    savedContest !== undefined && isDeadlineLocked(savedContest, nowMs);

  return (
    <Section title={intl.formatMessage(messages.dates)}>
      <DateInput
        label={intl.formatMessage(messages.startAt)}
        required
        mode="datetime"
        value={new Date(values.startAt)}
        disabled={lockedContest !== undefined}
        onChange={date => setFieldValue('startAt', date.toISOString())}
      />
      <DateInput
        label={intl.formatMessage(messages.endAt)}
        hint={
          Date.parse(values.endAt) < nowMs
            ? intl.formatMessage(messages.endedHint)
            : undefined
        }
        error={
          errors.endAt &&
          intl.formatMessage(contestErrorMessages.end_before_start)
        }
        required
        mode="datetime"
        value={new Date(values.endAt)}
        minimumDate={lockedContest && new Date(lockedContest.endAt)}
        disabled={isEndLocked}
        onChange={date => setFieldValue('endAt', date.toISOString())}
      />
      <Stepper
        label={intl.formatMessage(messages.lateUploads)}
        hint={intl.formatMessage(messages.lateUploadsHint)}
        value={values.lateUploadHours}
        valueText={intl.formatMessage(messages.lateUploadsValue, {
          count: values.lateUploadHours,
        })}
        minimum={lockedContest?.lateUploadHours ?? 0}
        maximum={MAX_LATE_UPLOAD_HOURS}
        disabled={isEndLocked}
        onChange={hourCount => setFieldValue('lateUploadHours', hourCount)}
      />
    </Section>
  );
};

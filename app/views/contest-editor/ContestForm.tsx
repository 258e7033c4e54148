import {
  type ContestSettings,
  MAX_CONTEST_NAME_LENGTH,
} from '@tailspan/core/contests/contest';
import {contestSettingsSchema} from '@tailspan/core/contests/schemas';
import {addWeeks} from 'date-fns/addWeeks';
import {startOfHour} from 'date-fns/startOfHour';
import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {createContest, editContest} from '../../sync/contests/contestActions';
import {commonMessages} from '../../i18n/commonMessages';
import {contestErrorMessages} from '../contests/errorMessages';
import {useDisplayNamePrompt} from '../display-name/useDisplayNamePrompt';
import {DatesSection} from './DatesSection';
import type {ContestFormProps} from './formProps';
import {messages} from './messages';
import {ScoringSection} from './ScoringSection';
import {VisibilitySection} from './VisibilitySection';

const createDefaultSettings = (): ContestSettings => {
  const startAt = startOfHour(new Date());
  return {
    name: '',
    visibility: 'private',
    startAt: startAt.toISOString(),
    endAt: addWeeks(startAt, 1).toISOString(),
    speciesCodes: [],
    scoring: 'length',
    maxCounted: 3,
    lateUploadHours: 0,
  };
};

export const ContestForm = ({savedContest}: ContestFormProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const navigation = useAppNavigation();
  const {requireDisplayName, displayNamePrompt} = useDisplayNamePrompt();
  // One id for the life of the form, so that a retry cannot create a second contest.
  const [newContestId] = useState(() => createUuid());

  const saveContest = async (settings: ContestSettings): Promise<void> => {
    if (savedContest) {
      await editContest(context, savedContest.id, settings);
      disableDiscardGuard();
      navigation.goBack();
    } else if (await requireDisplayName()) {
      await createContest(context, {...settings, id: newContestId});
      disableDiscardGuard();
      navigation.replace('Leaderboard', {contestId: newContestId});
    }
  };
  const {onSubmit, errorBanner} = useFormSubmit(
    saveContest,
    contestErrorMessages,
  );
  const form = useFormik<ContestSettings>({
    initialValues: savedContest ?? createDefaultSettings(),
    validationSchema: contestSettingsSchema,
    validateOnBlur: false,
    onSubmit,
  });
  const disableDiscardGuard = useDiscardGuard(form.dirty);
  // The field with the error can be scrolled out of view.
  const hasFailedValidation = form.submitCount > 0 && !form.isValid;

  const footer = (
    <>
      {hasFailedValidation ? (
        <Banner
          tone="error"
          message={intl.formatMessage(
            form.errors.name
              ? messages.nameMissing
              : contestErrorMessages.end_before_start,
          )}
        />
      ) : (
        errorBanner
      )}
      <Button
        label={intl.formatMessage(
          savedContest ? commonMessages.save : messages.create,
        )}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen footer={footer}>
        {savedContest?.areRulesLocked && (
          <Banner
            icon="lock"
            message={intl.formatMessage(contestErrorMessages.rules_locked)}
          />
        )}
        <TextField
          name="name"
          label={intl.formatMessage(messages.name)}
          placeholder={intl.formatMessage(messages.namePlaceholder)}
          required
          autoCapitalize="words"
          maxLength={MAX_CONTEST_NAME_LENGTH}
          returnKeyType="done"
        />
        <VisibilitySection savedContest={savedContest} />
        <DatesSection savedContest={savedContest} />
        <ScoringSection savedContest={savedContest} />
        {!savedContest?.areRulesLocked && (
          <Banner
            icon="unlock"
            message={intl.formatMessage(messages.lockNotice)}
          />
        )}
        {displayNamePrompt}
      </Screen>
    </FormikProvider>
  );
};

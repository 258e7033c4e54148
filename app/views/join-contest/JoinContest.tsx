import {
  type JoinRequest,
  joinRequestSchema,
} from '@tailspan/core/contests/schemas';
import {Formik} from 'formik';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {joinByInviteCode} from '../../sync/contests/contestActions';
import {contestErrorMessages} from '../contests/errorMessages';
import {useDisplayNamePrompt} from '../display-name/useDisplayNamePrompt';
import {messages} from './messages';

export const JoinContest = () => {
  const intl = useIntl();
  const context = useAccountContext();
  const navigation = useAppNavigation();
  const {requireDisplayName, displayNamePrompt} = useDisplayNamePrompt();

  const {onSubmit, errorBanner} = useFormSubmit(
    async ({inviteCode}: JoinRequest) => {
      if (await requireDisplayName()) {
        const contest = await joinByInviteCode(context, inviteCode);
        navigation.replace('Leaderboard', {contestId: contest.id});
      }
    },
    contestErrorMessages,
  );

  return (
    <Formik
      initialValues={{inviteCode: ''}}
      validationSchema={joinRequestSchema}
      validateOnBlur={false}
      onSubmit={onSubmit}>
      {({submitForm, isSubmitting}) => (
        <Screen
          footer={
            <Button
              label={intl.formatMessage(messages.join)}
              loading={isSubmitting}
              onPress={submitForm}
            />
          }>
          <Section
            title={intl.formatMessage(messages.heading)}
            description={intl.formatMessage(messages.explanation)}>
            <TextField
              name="inviteCode"
              label={intl.formatMessage(messages.code)}
              errorMessages={contestErrorMessages}
              required
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              autoFocus
              returnKeyType="go"
              onSubmitEditing={submitForm}
            />
            {errorBanner}
          </Section>
          <Banner icon="lock" message={intl.formatMessage(messages.privacy)} />
          {displayNamePrompt}
        </Screen>
      )}
    </Formik>
  );
};

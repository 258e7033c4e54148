import {parseRecoveryCode} from '@tailspan/core/science/withdrawalToken';
import {FormikProvider, useFormik} from 'formik';
import {useIntl} from 'react-intl';
import {type InferType, object, string} from 'yup';
import {Button} from '../../components/Button';
import {useToast} from '../../components/dialogs/ToastProvider';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {restoreRecoveryCode} from '../../sync/science/restoreRecoveryCode';
import {messages, recoveryErrorMessages} from './messages';

const formSchema = object({
  recoveryCode: string()
    .required('required')
    .test({
      name: 'checksum',
      message: 'invalid_recovery_code',
      skipAbsent: true,
      test: text => parseRecoveryCode(text) !== null,
    }),
});

export const RecoveryCodeEntry = () => {
  const intl = useIntl();
  const showToast = useToast();
  const context = useAccountContext();
  const navigation = useAppNavigation();

  const {onSubmit, errorBanner} = useFormSubmit(
    async ({recoveryCode}: InferType<typeof formSchema>): Promise<void> => {
      await restoreRecoveryCode(context, recoveryCode);
      showToast(intl.formatMessage(messages.added));
      disableDiscardGuard();
      navigation.goBack();
    },
  );
  const form = useFormik({
    initialValues: {recoveryCode: ''},
    validationSchema: formSchema,
    validateOnBlur: false,
    onSubmit,
  });
  const disableDiscardGuard = useDiscardGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <Button
            label={intl.formatMessage(messages.useCode)}
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }>
        <Section
          title={intl.formatMessage(messages.entryHeading)}
          description={intl.formatMessage(messages.entryExplanation)}>
          <TextField
            name="recoveryCode"
            label={intl.formatMessage(messages.title)}
            hint={intl.formatMessage(messages.hint)}
            errorMessages={recoveryErrorMessages}
            required
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
          {errorBanner}
        </Section>
      </Screen>
    </FormikProvider>
  );
};

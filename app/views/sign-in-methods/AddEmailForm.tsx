import {emailSchema} from '@tailspan/core/api/fields';
import type {EmailLinkRequest} from '@tailspan/core/auth/auth';
import {FormikProvider, useFormik} from 'formik';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {Screen} from '../../components/Screen';
import {commonMessages} from '../../i18n/commonMessages';
import {messages as signInMessages} from '../sign-in/messages';
import {emailErrorMessages, messages} from './messages';
import {useSignInMethodActions} from './useSignInMethodActions';

interface AddEmailFormProps {
  initialEmail: string;
  linkedEmails: string[];
  onSent: (email: string) => void;
}

export const AddEmailForm = ({
  initialEmail,
  linkedEmails,
  onSent,
}: AddEmailFormProps) => {
  const intl = useIntl();
  const actions = useSignInMethodActions();
  const formSchema = object({
    email: emailSchema.notOneOf(linkedEmails, 'already_linked'),
  });

  const {onSubmit, errorBanner} = useFormSubmit(
    async (values: EmailLinkRequest) => {
      const {email} = formSchema.cast(values);
      await actions.sendEmailLink(email);
      onSent(email);
    },
  );
  const formik = useFormik({
    initialValues: {email: initialEmail},
    validationSchema: formSchema,
    validateOnBlur: false,
    onSubmit,
  });
  useDiscardGuard(formik.dirty);

  const footer = (
    <Button
      icon="mail"
      label={intl.formatMessage(
        errorBanner ? commonMessages.retry : signInMessages.sendLink,
      )}
      loading={formik.isSubmitting}
      onPress={formik.submitForm}
    />
  );

  return (
    <FormikProvider value={formik}>
      <Screen footer={footer}>
        <TextField
          name="email"
          label={intl.formatMessage(signInMessages.email)}
          hint={intl.formatMessage(messages.emailHint)}
          errorMessages={emailErrorMessages}
          required
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          autoFocus
          keyboardType="email-address"
          returnKeyType="send"
          onSubmitEditing={formik.submitForm}
        />
        {errorBanner}
      </Screen>
    </FormikProvider>
  );
};

import {
  emailLinkRequestSchema,
  type EmailLinkRequest,
} from '@tailspan/core/auth/auth';
import {Formik} from 'formik';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useSession} from '../../session/hooks';
import {messages as policyMessages} from '../privacy-policy/messages';
import {messages} from './messages';

interface EmailFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export const EmailForm = ({initialEmail, onSent}: EmailFormProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const {session} = useSession();

  const {onSubmit, errorBanner} = useFormSubmit(
    async (values: EmailLinkRequest) => {
      const {email} = emailLinkRequestSchema.cast(values);
      await session.requestEmailLink(email, intl.locale);
      onSent(email);
    },
  );

  return (
    <Formik
      initialValues={{email: initialEmail}}
      validationSchema={emailLinkRequestSchema}
      validateOnBlur={false}
      onSubmit={onSubmit}>
      {({submitForm, isSubmitting}) => (
        <Section title={intl.formatMessage(messages.formTitle)}>
          <TextField
            name="email"
            label={intl.formatMessage(messages.email)}
            hint={intl.formatMessage(messages.emailHint)}
            required
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            keyboardType="email-address"
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
          {errorBanner}
          <Button
            label={intl.formatMessage(
              errorBanner ? commonMessages.retry : messages.sendLink,
            )}
            icon="mail"
            loading={isSubmitting}
            onPress={submitForm}
          />
          <ButtonRow>
            <Button
              variant="text"
              label={intl.formatMessage(messages.usePhone)}
              onPress={() => navigation.navigate('PhoneSignIn')}
            />
            <Button
              variant="text"
              label={intl.formatMessage(policyMessages.title)}
              onPress={() => navigation.navigate('SignInPrivacyPolicy')}
            />
          </ButtonRow>
        </Section>
      )}
    </Formik>
  );
};

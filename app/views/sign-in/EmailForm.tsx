import {
  emailLinkRequestSchema,
  type EmailLinkRequest,
} from '@tailspan/core/auth/auth';
import {Formik} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useSession} from '../../session/hooks';
import {messages} from './messages';

interface EmailFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export const EmailForm = ({initialEmail, onSent}: EmailFormProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const formatError = useErrorFormat();
  const {session} = useSession();
  const [sendError, setSendError] = useState<string | null>(null);

  const sendLink = async (values: EmailLinkRequest) => {
    const {email} = emailLinkRequestSchema.cast(values);
    setSendError(null);
    try {
      await session.requestEmailLink(email);
      onSent(email);
    } catch (error) {
      setSendError(formatError(error));
    }
  };

  return (
    <Formik
      initialValues={{email: initialEmail}}
      validationSchema={emailLinkRequestSchema}
      validateOnBlur={false}
      onSubmit={sendLink}>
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
          {sendError && <Banner tone="error" message={sendError} />}
          <Button
            label={intl.formatMessage(
              sendError ? commonMessages.retry : messages.sendLink,
            )}
            icon="mail"
            loading={isSubmitting}
            onPress={submitForm}
          />
          <Button
            variant="text"
            label={intl.formatMessage(messages.usePhone)}
            onPress={() => navigation.navigate('PhoneSignIn')}
          />
        </Section>
      )}
    </Formik>
  );
};

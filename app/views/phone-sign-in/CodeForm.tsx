import {
  PHONE_CODE_LENGTH,
  PHONE_CODE_LIFETIME_MINUTES,
  phoneVerificationSchema,
} from '@tailspan/core/accounts/signInMethods';
import {FormikProvider, useFormik} from 'formik';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {Screen} from '../../components/Screen';
import {messages, phoneErrorMessages} from './messages';
import {ResendButton} from './ResendButton';

const formSchema = phoneVerificationSchema.pick(['code']);

interface CodeFormProps {
  description: string;
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onChangeNumber: () => void;
}

export const CodeForm = ({
  description,
  onVerify,
  onResend,
  onChangeNumber,
}: CodeFormProps) => {
  const intl = useIntl();

  const {onSubmit, errorBanner} = useFormSubmit(
    ({code}: {code: string}) => onVerify(code),
    phoneErrorMessages,
  );
  const formik = useFormik({
    initialValues: {code: ''},
    validationSchema: formSchema,
    validateOnBlur: false,
    onSubmit,
  });
  const {submitForm} = formik;

  // Only the first try is automatic: a correction passes through complete but wrong codes.
  const shouldSubmit =
    formik.submitCount === 0 && formSchema.isValidSync(formik.values);
  useEffect(() => {
    if (shouldSubmit) {
      submitForm();
    }
  }, [shouldSubmit, submitForm]);

  const footer = (
    <Button
      label={intl.formatMessage(messages.verify)}
      loading={formik.isSubmitting}
      onPress={submitForm}
    />
  );

  return (
    <FormikProvider value={formik}>
      <Screen footer={footer}>
        <Section
          title={intl.formatMessage(messages.codeTitle)}
          description={description}>
          <TextField
            name="code"
            label={intl.formatMessage(messages.code)}
            hint={intl.formatMessage(messages.codeHint, {
              length: PHONE_CODE_LENGTH,
              minutes: PHONE_CODE_LIFETIME_MINUTES,
            })}
            errorMessages={phoneErrorMessages}
            required
            autoComplete="one-time-code"
            autoFocus
            keyboardType="number-pad"
          />
          {errorBanner}
          <ResendButton onResend={onResend} />
          <Button
            variant="text"
            label={intl.formatMessage(messages.changeNumber)}
            onPress={onChangeNumber}
          />
        </Section>
      </Screen>
    </FormikProvider>
  );
};

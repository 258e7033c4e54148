import {createPhoneSchema} from '@tailspan/core/accounts/phoneNumber';
import type {PhoneCodeRequest} from '@tailspan/core/accounts/signInMethods';
import {FormikProvider, useFormik} from 'formik';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {Screen} from '../../components/Screen';
import {useDevice} from '../../device/useDevice';
import {commonMessages} from '../../i18n/commonMessages';
import {messages, phoneErrorMessages} from './messages';

interface NumberFormProps {
  description: string;
  initialText: string;
  /** Receives the number in E.164 form. */
  onSend: (phone: string) => Promise<unknown>;
}

export const NumberForm = ({
  description,
  initialText,
  onSend,
}: NumberFormProps) => {
  const intl = useIntl();
  const {region} = useDevice();
  const formSchema = object({
    phone: createPhoneSchema(region.getCountryCode()),
  });

  const {onSubmit, errorBanner} = useFormSubmit(
    (values: PhoneCodeRequest) => onSend(formSchema.cast(values).phone),
    phoneErrorMessages,
  );
  const formik = useFormik({
    initialValues: {phone: initialText},
    validationSchema: formSchema,
    validateOnBlur: false,
    onSubmit,
  });
  useDiscardGuard(formik.dirty);

  const footer = (
    <Button
      icon="message"
      label={intl.formatMessage(
        errorBanner ? commonMessages.retry : messages.sendCode,
      )}
      loading={formik.isSubmitting}
      onPress={formik.submitForm}
    />
  );

  return (
    <FormikProvider value={formik}>
      <Screen footer={footer}>
        <Section
          title={intl.formatMessage(messages.numberTitle)}
          description={description}>
          <TextField
            name="phone"
            label={intl.formatMessage(messages.phone)}
            hint={intl.formatMessage(messages.phoneHint)}
            errorMessages={phoneErrorMessages}
            required
            autoComplete="tel"
            autoFocus
            keyboardType="phone-pad"
            onSubmitEditing={formik.submitForm}
          />
          {errorBanner}
        </Section>
      </Screen>
    </FormikProvider>
  );
};

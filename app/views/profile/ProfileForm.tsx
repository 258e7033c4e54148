import {
  type Account,
  type AccountEdit,
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
} from '@tailspan/core/accounts/account';
import {FormikProvider, useFormik} from 'formik';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {useToast} from '../../components/dialogs/ToastProvider';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {Screen} from '../../components/Screen';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {editAccount} from '../../sync/accounts/editAccount';
import {messages as nameMessages} from '../display-name/messages';
import {messages} from './messages';
import {ProfileHeader} from './ProfileHeader';

const formSchema = object({
  displayName: displayNameSchema.required('required'),
});

interface ProfileFormProps {
  account: Account;
}

export const ProfileForm = ({account}: ProfileFormProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const context = useAccountContext();

  const {onSubmit, errorBanner} = useFormSubmit(async (edit: AccountEdit) => {
    await editAccount(context, edit);
    showToast(intl.formatMessage(messages.saved));
    disableDiscardGuard();
    navigation.goBack();
  });
  const formik = useFormik({
    initialValues: {displayName: account.displayName ?? ''},
    validationSchema: formSchema,
    validateOnBlur: false,
    onSubmit,
  });
  const disableDiscardGuard = useDiscardGuard(formik.dirty);

  const footer = (
    <Button
      label={intl.formatMessage(commonMessages.save)}
      loading={formik.isSubmitting}
      onPress={formik.submitForm}
    />
  );

  return (
    <FormikProvider value={formik}>
      <Screen footer={footer}>
        <ProfileHeader account={account} />
        <Section title={intl.formatMessage(nameMessages.title)}>
          <TextField
            name="displayName"
            label={intl.formatMessage(nameMessages.label)}
            hint={intl.formatMessage(nameMessages.explanation)}
            required
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            returnKeyType="done"
            onSubmitEditing={formik.submitForm}
          />
          {errorBanner}
        </Section>
      </Screen>
    </FormikProvider>
  );
};

import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
} from '@tailspan/core/accounts/account';
import {Formik} from 'formik';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Dialog} from '../../components/dialogs/Dialog';
import {TextField} from '../../components/forms/TextField';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {commonMessages} from '../../i18n/commonMessages';
import {useAccountContext} from '../../session/hooks';
import {sendDisplayName} from '../../sync/accounts/editAccount';
import {messages} from './messages';

const formSchema = object({
  displayName: displayNameSchema.required('required'),
});

interface DisplayNameDialogProps {
  onClose: (isSaved: boolean) => void;
}

export const DisplayNameDialog = ({onClose}: DisplayNameDialogProps) => {
  const intl = useIntl();
  const context = useAccountContext();

  const {onSubmit, errorBanner} = useFormSubmit(
    async (values: {displayName: string}) => {
      await sendDisplayName(context, values.displayName);
      onClose(true);
    },
  );

  return (
    <Formik
      initialValues={{displayName: ''}}
      validationSchema={formSchema}
      validateOnBlur={false}
      onSubmit={onSubmit}>
      {({submitForm, isSubmitting}) => (
        <Dialog
          title={intl.formatMessage(messages.title)}
          message={intl.formatMessage(messages.explanation)}
          onClose={() => onClose(false)}>
          <TextField
            name="displayName"
            label={intl.formatMessage(messages.label)}
            required
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          {errorBanner}
          <ButtonRow>
            <Button
              variant="secondary"
              label={intl.formatMessage(commonMessages.cancel)}
              onPress={() => onClose(false)}
            />
            <Button
              label={intl.formatMessage(messages.continue)}
              loading={isSubmitting}
              onPress={submitForm}
            />
          </ButtonRow>
        </Dialog>
      )}
    </Formik>
  );
};

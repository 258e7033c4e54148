import {MAX_REJECTION_REASON_LENGTH} from '@tailspan/core/contests/entry';
import {type Rejection, rejectionSchema} from '@tailspan/core/contests/schemas';
import {Formik} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {contestsApi, type EntryReference} from '../../api/contestsApi';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Dialog} from '../../components/dialogs/Dialog';
import {useToast} from '../../components/dialogs/ToastProvider';
import {TextField} from '../../components/forms/TextField';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {commonMessages} from '../../i18n/commonMessages';
import {contestErrorMessages} from '../contests/errorMessages';
import {messages} from './messages';

/** The form encloses the dialog, so a typed reason survives closing it. */
export const RejectButton = ({contestId, entryId}: EntryReference) => {
  const intl = useIntl();
  const showToast = useToast();
  const [requestRejection] = contestsApi.useRejectEntryMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const label = intl.formatMessage(messages.reject);

  const {onSubmit, errorBanner} = useFormSubmit(async ({reason}: Rejection) => {
    await requestRejection({contestId, entryId, reason}).unwrap();
    closeDialog();
    showToast(intl.formatMessage(messages.rejected));
  }, contestErrorMessages);

  return (
    <>
      <Button
        variant="danger"
        label={label}
        onPress={() => setIsDialogOpen(true)}
      />
      <Formik
        initialValues={{reason: ''}}
        validationSchema={rejectionSchema}
        validateOnBlur={false}
        onSubmit={onSubmit}>
        {({submitForm, isSubmitting}) =>
          isDialogOpen && (
            <Dialog
              title={intl.formatMessage(messages.rejectTitle)}
              message={intl.formatMessage(messages.rejectMessage)}
              onClose={closeDialog}>
              <TextField
                name="reason"
                label={intl.formatMessage(messages.reason)}
                hint={intl.formatMessage(messages.reasonHint)}
                required
                autoFocus
                multiline
                maxLength={MAX_REJECTION_REASON_LENGTH}
              />
              {errorBanner}
              <ButtonRow>
                <Button
                  variant="secondary"
                  label={intl.formatMessage(commonMessages.cancel)}
                  onPress={closeDialog}
                />
                <Button
                  variant="danger"
                  label={label}
                  loading={isSubmitting}
                  onPress={submitForm}
                />
              </ButtonRow>
            </Dialog>
          )
        }
      </Formik>
    </>
  );
};

import {
  catchEditSchema,
  MAX_NOTES_LENGTH,
} from '@tailspan/core/catches/catchSchemas';
import {FormikProvider, useFormik} from 'formik';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {setCatchNotes} from '../../sync/catches/editCatch';
import {CatchLoader, type CatchProps} from '../catch-review/CatchLoader';
import {messages} from './messages';

const NotesForm = ({fish}: CatchProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const navigation = useAppNavigation();

  const form = useFormik({
    initialValues: {notes: fish.notes},
    validationSchema: catchEditSchema,
    onSubmit: ({notes}): Promise<void> => saveNotes(notes.trim()),
  });
  const disableDiscardGuard = useDiscardGuard(form.dirty);

  const [saveNotes, isSaving] = useAsyncAction(async (notes: string) => {
    await setCatchNotes(context, fish.id, notes);
    disableDiscardGuard();
    navigation.goBack();
  });

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <Button
            label={intl.formatMessage(commonMessages.save)}
            disabled={!form.dirty}
            loading={isSaving}
            onPress={form.submitForm}
          />
        }>
        <TextField
          name="notes"
          label={intl.formatMessage(messages.notes)}
          placeholder={intl.formatMessage(messages.notesPlaceholder)}
          multiline
          autoFocus
        />
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(messages.notesHint, {
            count: form.values.notes.length,
            max: MAX_NOTES_LENGTH,
          })}
        </Text>
      </Screen>
    </FormikProvider>
  );
};

export const CatchNotes = () => (
  <CatchLoader>{fish => <NotesForm fish={fish} />}</CatchLoader>
);

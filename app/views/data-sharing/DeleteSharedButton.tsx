import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useToast} from '../../components/dialogs/ToastProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAccountContext} from '../../session/hooks';
import {deleteSharedRecords} from '../../sync/science/deleteSharedRecords';
import {deletionErrorMessages, messages} from './messages';

export const DeleteSharedButton = () => {
  const intl = useIntl();
  const confirm = useConfirm();
  const showToast = useToast();
  const context = useAccountContext();

  const [runDeletion, isDeleting] = useAsyncAction(async () => {
    const count = await deleteSharedRecords(context);
    showToast(intl.formatMessage(messages.deleted, {count}));
  }, deletionErrorMessages);

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.deleteTitle),
      message: intl.formatMessage(messages.deleteMessage),
      confirmLabel: intl.formatMessage(commonMessages.delete),
      destructive: true,
    });
    if (isConfirmed) {
      await runDeletion();
    }
  };

  return (
    <Button
      variant="danger"
      icon="delete"
      label={intl.formatMessage(messages.deleteShared)}
      loading={isDeleting}
      onPress={confirmDeletion}
    />
  );
};

import {useIntl} from 'react-intl';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAccountContext} from '../../session/hooks';
import {deleteCatch} from '../../sync/catches/deleteCatch';
import {messages} from './messages';

/** Returns a function that deletes the catch after a confirmation. */
export const useDeleteCatch = (catchId: string, onDeleted?: () => void) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const context = useAccountContext();

  const [confirmAndDelete] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.deleteTitle),
      message: intl.formatMessage(messages.deleteMessage),
      confirmLabel: intl.formatMessage(commonMessages.delete),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteCatch(context, catchId);
      onDeleted?.();
    }
  });
  return confirmAndDelete;
};

import {useIntl} from 'react-intl';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useToast} from '../../components/dialogs/ToastProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAccountContext, useSession} from '../../session/hooks';
import {deleteAccount} from '../../sync/accounts/deleteAccount';
import {messages} from './messages';

export const useDeleteAccount = (shouldDeleteShared: boolean) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const showToast = useToast();
  const {session} = useSession();
  const context = useAccountContext();

  const [runDeletion, isDeleting] = useAsyncAction(async () => {
    await deleteAccount(session, context, {
      shouldDeleteShared,
      locale: intl.locale,
    });
    showToast(intl.formatMessage(messages.deleted));
  });

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.confirmTitle),
      message: intl.formatMessage(messages.confirmMessage),
      confirmLabel: intl.formatMessage(messages.confirm),
      destructive: true,
    });
    if (isConfirmed) {
      await runDeletion();
    }
  };

  return {confirmDeletion, isDeleting};
};

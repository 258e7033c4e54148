import {useIntl} from 'react-intl';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useUnsentCatchCount} from '../../session/queryHooks';
import {messages} from './messages';

/** Returns a function that asks before a sign-out, warning of catches that exist only on this phone. */
export const useConfirmSignOut = () => {
  const intl = useIntl();
  const confirm = useConfirm();
  const count = useUnsentCatchCount().data ?? 0;

  return (
    title = intl.formatMessage(messages.signOutTitle),
  ): Promise<boolean> =>
    confirm({
      title,
      message: intl.formatMessage(messages.signOutMessage, {count}),
      confirmLabel: intl.formatMessage(messages.signOut),
      destructive: count > 0,
    });
};

import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {useToast} from '../../components/dialogs/ToastProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useIncomingLink} from '../../navigation/IncomingLinkProvider';
import {useAccountContext} from '../../session/hooks';
import {deleteExportArchive} from '../../sync/accounts/exportArchive';
import {emailErrorMessages, messages} from '../sign-in-methods/messages';
import {useSignInMethodActions} from '../sign-in-methods/useSignInMethodActions';

/** Completes "Add an email" on whichever screen its link arrives, and frees the last export's space at launch. */
export const AccountListeners = () => {
  const intl = useIntl();
  const showToast = useToast();
  const context = useAccountContext();
  const actions = useSignInMethodActions();

  const [linkEmail] = useAsyncAction(async (token: string) => {
    await actions.linkEmail(token);
    showToast(intl.formatMessage(messages.emailAdded));
  }, emailErrorMessages);

  useIncomingLink('link-email', linkEmail);

  useEffect(() => {
    deleteExportArchive(context).catch(error =>
      console.warn('Failed to delete the export archive', error),
    );
  }, [context]);

  return null;
};

import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAccountContext} from '../../session/hooks';
import {useAccount} from '../../session/queryHooks';
import {editAccount} from '../../sync/accounts/editAccount';
import {messages} from './messages';

export const RefusedEditBanner = () => {
  const intl = useIntl();
  const context = useAccountContext();
  const refusedEdit = useAccount().data?.refusedEdit;
  const [sendEdit] = useAsyncAction(editAccount);

  if (!refusedEdit) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={intl.formatMessage(messages.editRefused)}
      action={{
        label: intl.formatMessage(commonMessages.retry),
        onPress: () => sendEdit(context, refusedEdit),
      }}
    />
  );
};

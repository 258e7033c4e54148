import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {useSyncNow} from '../../helpers/useSyncNow';
import {useUnsentCatchCount} from '../../session/queryHooks';
import {useIsUploadDelayed} from '../catch-review/useIsUploadDelayed';
import {messages} from './messages';

export const UnsentBanner = () => {
  const intl = useIntl();
  const isUploadDelayed = useIsUploadDelayed();
  const {data: count} = useUnsentCatchCount();
  const [syncNow, isSyncing] = useSyncNow();

  if (!count || !isUploadDelayed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-sync"
      loading={isSyncing}
      message={intl.formatMessage(messages.unsentCount, {count})}
      action={{label: intl.formatMessage(messages.syncNow), onPress: syncNow}}
    />
  );
};

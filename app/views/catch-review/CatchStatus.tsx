import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {retryCatch} from '../../sync/catches/retryCatch';
import type {CatchProps} from './CatchLoader';
import {failReasonMessages, messages, refusalMessages} from './messages';
import {useIsUploadDelayed} from './useIsUploadDelayed';

/** Says why a catch is not measured or synced yet. Renders nothing once it is. */
export const CatchStatus = ({fish}: CatchProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const navigation = useAppNavigation();
  const formatError = useErrorFormat();
  const isUploadDelayed = useIsUploadDelayed();
  const [retrySync] = useAsyncAction(() => retryCatch(context, fish.id));

  if (fish.refusal) {
    return (
      <Banner
        tone="error"
        message={intl.formatMessage(refusalMessages[fish.refusal.action], {
          reason: formatError(fish.refusal),
        })}
        action={{
          label: intl.formatMessage(commonMessages.retry),
          onPress: retrySync,
        }}
      />
    );
  }
  if (fish.failReason) {
    return (
      <Banner
        tone="error"
        message={intl.formatMessage(failReasonMessages[fish.failReason])}
      />
    );
  }
  if (fish.syncState === 'waiting_for_marker') {
    return (
      <Banner
        tone="warning"
        message={intl.formatMessage(messages.waitingForMarker)}
        action={{
          label: intl.formatMessage(messages.register),
          onPress: () => navigation.navigate('ProductRegistration'),
        }}
      />
    );
  }
  if (fish.status === 'measured') {
    return null;
  }
  return isUploadDelayed ? (
    <Banner
      tone="warning"
      icon="cloud-sync"
      message={intl.formatMessage(messages.queued)}
    />
  ) : (
    <Banner loading message={intl.formatMessage(messages.measuring)} />
  );
};

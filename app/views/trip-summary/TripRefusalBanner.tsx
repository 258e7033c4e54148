import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {LocalTrip} from '../../database/tables/trips';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {useAccountContext} from '../../session/hooks';
import {deleteTrip} from '../../sync/trips/deleteTrip';
import {retryTripUpload} from '../../sync/trips/uploadTrip';
import {messages} from './messages';

const REFUSED_ACTIONS = {
  upload: {message: messages.uploadRefused, retryAction: retryTripUpload},
  delete: {message: messages.deleteRefused, retryAction: deleteTrip},
};

interface TripRefusalBannerProps {
  tripId: string;
  refusal: NonNullable<LocalTrip['refusal']>;
}

export const TripRefusalBanner = ({
  tripId,
  refusal,
}: TripRefusalBannerProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const formatError = useErrorFormat();
  const {message, retryAction} = REFUSED_ACTIONS[refusal.action];
  const [retry] = useAsyncAction(() => retryAction(context, tripId));

  return (
    <Banner
      tone="error"
      message={intl.formatMessage(message, {reason: formatError(refusal)})}
      action={{label: intl.formatMessage(commonMessages.retry), onPress: retry}}
    />
  );
};

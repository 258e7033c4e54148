import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import type {LiveTrip} from '../../tracking/tripTracker';
import {messages} from './messages';
import {isSignalLost} from './recordingStatus';
import {useTripTracker} from './TripProvider';
import {useLocationRequest} from './useLocationRequest';

interface RecordingBannerProps {
  liveTrip: LiveTrip;
  now: number;
}

/** Names the most serious obstacle to recording, if there is one. */
export const RecordingBanner = ({liveTrip, now}: RecordingBannerProps) => {
  const intl = useIntl();
  const tracker = useTripTracker();
  const {requestAgain} = useLocationRequest();
  const [requestAccess] = useAsyncAction(async () => {
    await requestAgain();
    await tracker.refreshAccess();
  });

  if (liveTrip.hasUnstoredPoints) {
    return (
      <Banner
        tone="error"
        message={intl.formatMessage(messages.storageFailed)}
      />
    );
  }
  if (isSignalLost(liveTrip, now)) {
    return (
      <Banner
        tone="warning"
        message={intl.formatMessage(messages.signalLost)}
      />
    );
  }
  if (liveTrip.access === 'background' || liveTrip.trip.state === 'paused') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={intl.formatMessage(
        liveTrip.access === 'denied'
          ? messages.locationDenied
          : messages.foregroundOnly,
      )}
      action={{
        label: intl.formatMessage(messages.allow),
        onPress: requestAccess,
      }}
    />
  );
};

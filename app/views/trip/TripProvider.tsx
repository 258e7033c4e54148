import {createContext, type PropsWithChildren, useEffect} from 'react';
import {type IntlShape, useIntl} from 'react-intl';
import type {DeviceServices} from '../../device/deviceServices';
import {useDevice} from '../../device/useDevice';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import type {AccountContext} from '../../session/accountContext';
import {useAccountContext} from '../../session/hooks';
import {TripTracker} from '../../tracking/tripTracker';
import {messages} from './messages';

// A tracker outlives the React tree, which Android unmounts with its activity.
const trackers = new WeakMap<AccountContext, TripTracker>();

const TrackerContext = createContext<TripTracker | null>(null);

const formatNotification = (intl: IntlShape) => ({
  title: intl.formatMessage(messages.notificationTitle),
  description: intl.formatMessage(messages.notificationText),
});

const getTracker = (
  context: AccountContext,
  device: DeviceServices,
  intl: IntlShape,
) => {
  const tracker =
    trackers.get(context) ??
    new TripTracker(context, device, formatNotification(intl));
  trackers.set(context, tracker);
  return tracker;
};

export const useTripTracker = (): TripTracker =>
  useRequiredContext(TrackerContext, 'TripProvider');

/** Resumes an open trip at launch, whichever tab is shown. */
export const TripProvider = ({children}: PropsWithChildren) => {
  const intl = useIntl();
  const tracker = getTracker(useAccountContext(), useDevice(), intl);

  useEffect(() => {
    tracker.notification = formatNotification(intl);
  }, [tracker, intl]);

  useEffect(() => {
    tracker.restoreTrip();
  }, [tracker]);

  return <TrackerContext value={tracker}>{children}</TrackerContext>;
};

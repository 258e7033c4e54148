import {Screen} from '../../components/Screen';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {TripList} from './TripList';

/** The list of trips, for when the Trip tab is showing an open one. */
export const PastTrips = () => {
  const bottomPadding = useBottomPadding();
  return (
    <Screen scrollable={false}>
      <TripList contentStyle={bottomPadding} />
    </Screen>
  );
};

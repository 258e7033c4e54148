import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {OpenTripView} from './OpenTripView';
import {StartTripView} from './StartTripView';
import {useTripTracker} from './TripProvider';
import {TripTopBar} from './TripTopBar';
import {useTrackerState} from './useTrackerState';

export const Trip = () => {
  const tracker = useTripTracker();
  const formatError = useErrorFormat();
  const {state, now} = useTrackerState();

  return (
    <>
      <TripTopBar isTripOpen={state.status === 'open'} />
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'failed' && (
        <ErrorState
          message={formatError(state.error)}
          onRetry={() => tracker.restoreTrip()}
        />
      )}
      {state.status === 'idle' && <StartTripView />}
      {state.status === 'open' && <OpenTripView liveTrip={state} now={now} />}
    </>
  );
};

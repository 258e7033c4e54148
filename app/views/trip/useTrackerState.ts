import {useMemo} from 'react';
import {combineLatest, map, NEVER, timer} from 'rxjs';
import {useIsScreenVisible} from '../../helpers/useIsScreenVisible';
import {useAccountContext} from '../../session/hooks';
import {useObservable} from '../../session/useObservable';
import {useTripTracker} from './TripProvider';

const TICK_INTERVAL_MS = 1000;

/** The tracker's state and the time. Nothing updates while the screen is hidden, which saves battery. */
export const useTrackerState = () => {
  const {clock} = useAccountContext();
  const tracker = useTripTracker();
  const isVisible = useIsScreenVisible();
  const source = useMemo(
    () =>
      isVisible
        ? combineLatest({
            state: tracker.state,
            now: timer(0, TICK_INTERVAL_MS).pipe(map(() => clock.now())),
          })
        : NEVER,
    [isVisible, tracker, clock],
  );
  return (
    useObservable(source, {keepPreviousData: true}).data ?? {
      state: tracker.state.value,
      now: clock.now(),
    }
  );
};

import {
  BehaviorSubject,
  distinctUntilChanged,
  map,
  Observable,
  switchMap,
  timer,
} from 'rxjs';
import type {LocationFix} from '@tailspan/core/trips/locationFix';
import type {LocationService} from '../../../app/device/location';
import {shareFixStream} from '../../../app/tracking/fixStream';
import {getRiverPosition} from '../../replay/riverRoute';

type Position = Omit<LocationFix, 't'>;

const FIX_INTERVAL_MS = 1000;

const isRouteReplayed = new BehaviorSubject(false);
let replayedFixCount = 0;

// A browser reports only changes of position; a phone reports every second.
const browserPositions = new Observable<Position>(subscriber => {
  const watchId = navigator.geolocation.watchPosition(
    ({coords}) =>
      subscriber.next({
        lat: coords.latitude,
        lon: coords.longitude,
        altM: coords.altitude,
        accuracyM: coords.accuracy,
      }),
    error => {
      if (error.code === error.PERMISSION_DENIED) {
        subscriber.error(error);
      }
    },
    {enableHighAccuracy: true},
  );
  return () => navigator.geolocation.clearWatch(watchId);
}).pipe(
  switchMap(position => timer(0, FIX_INTERVAL_MS).pipe(map(() => position))),
);

const replayedPositions = timer(0, FIX_INTERVAL_MS).pipe(
  map(() => getRiverPosition(replayedFixCount++)),
);

/** Switches between the browser's geolocation and a route along a river. */
export const setRouteReplay = (isEnabled: boolean): void =>
  isRouteReplayed.next(isEnabled);

export const browserLocation: LocationService = {
  ...shareFixStream(
    isRouteReplayed.pipe(
      distinctUntilChanged(),
      switchMap(isReplayed =>
        isReplayed ? replayedPositions : browserPositions,
      ),
      map(position => ({...position, t: Date.now()})),
    ),
  ),
  startBackgroundUpdates: async () => {},
  stopBackgroundUpdates: async () => {},
};

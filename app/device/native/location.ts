import Geolocation, {
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {
  BehaviorSubject,
  distinctUntilChanged,
  Observable,
  switchMap,
  timeout,
} from 'rxjs';
import type {LocationFix} from '@tailspan/core/trips/locationFix';
import {shareFixStream} from '../../tracking/fixStream';
import type {LocationService, RecordingNotification} from '../location';

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // The library's defaults are 100 m and 10 s.
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 0,
};

// An Android watch that starts while location is off never delivers a fix.
const SILENT_WATCH_TIMEOUT_MS = 60_000;

/** iOS marks a missing altitude with a negative accuracy; Android reports 0. */
const getAltitudeM = ({coords}: GeolocationResponse): number | null =>
  coords.altitude === 0 || (coords.altitudeAccuracy ?? 0) < 0
    ? null
    : coords.altitude;

const convertPosition = (position: GeolocationResponse): LocationFix => ({
  t: Math.round(position.timestamp),
  lat: position.coords.latitude,
  lon: position.coords.longitude,
  altM: getAltitudeM(position),
  accuracyM: position.coords.accuracy,
});

const observePositions = (isBackgroundEnabled: boolean) =>
  new Observable<LocationFix>(subscriber => {
    // On iOS the library allows background updates only when it makes the
    // "always" request itself. The permission is granted by then: no prompt.
    const requestsAlways = isBackgroundEnabled && Platform.OS === 'ios';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: !requestsAlways,
      authorizationLevel: requestsAlways ? 'always' : 'whenInUse',
      locationProvider: 'playServices',
    });
    const watchId = Geolocation.watchPosition(
      position => subscriber.next(convertPosition(position)),
      // Errors report a lost signal. The watch survives them, whereas clearing
      // it would let iOS suspend the app for the rest of the trip.
      () => {},
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  });

const startForegroundService = ({title, description}: RecordingNotification) =>
  // The service only keeps the process alive; stop() settles its task.
  BackgroundService.start(() => new Promise(() => {}), {
    taskName: 'TripRecording',
    taskTitle: title,
    taskDesc: description,
    taskIcon: {name: 'ic_notification', type: 'drawable'},
    foregroundServiceType: ['location'],
  });

/**
 * The current fix comes from the shared watch, because the library's
 * getCurrentPosition permanently stops a running watch on iOS.
 */
export const createNativeLocation = (): LocationService => {
  const isAndroid = Platform.OS === 'android';
  const isBackgroundEnabled = new BehaviorSubject(false);
  const fixes = isBackgroundEnabled.pipe(
    distinctUntilChanged(),
    switchMap(observePositions),
  );

  return {
    ...shareFixStream(
      isAndroid ? fixes.pipe(timeout(SILENT_WATCH_TIMEOUT_MS)) : fixes,
    ),
    startBackgroundUpdates: async notification => {
      if (isAndroid && !BackgroundService.isRunning()) {
        await startForegroundService(notification);
      }
      isBackgroundEnabled.next(true);
    },
    stopBackgroundUpdates: async () => {
      isBackgroundEnabled.next(false);
      if (isAndroid) {
        await BackgroundService.stop();
      }
    },
  };
};

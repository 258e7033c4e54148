import {
  filter,
  firstValueFrom,
  Observable,
  reduce,
  ReplaySubject,
  retry,
  share,
  takeUntil,
  takeWhile,
  timer,
} from 'rxjs';
import {isValidFix, LocationFix} from '@tailspan/core/trips/locationFix';
import type {LocationService} from '../device/location';

const MAX_FIX_AGE_MS = 15_000;
const WATCH_RETRY_DELAY_MS = 5_000;
const CURRENT_FIX_TIMEOUT_MS = 20_000;
const TARGET_ACCURACY_M = 50;
const MAX_ACCURACY_M = 500;

const selectMoreAccurate = (best: LocationFix | null, fix: LocationFix) =>
  best && best.accuracyM <= fix.accuracyM ? best : fix;

/**
 * Shares one subscription to platformFixes among all callers, and resubscribes
 * after an error, so that recording recovers when location is switched back on.
 */
export const shareFixStream = (
  platformFixes: Observable<LocationFix>,
): Pick<LocationService, 'getCurrentFix' | 'watchFixes'> => {
  const freshFixes = platformFixes.pipe(
    retry({delay: WATCH_RETRY_DELAY_MS}),
    filter(isValidFix),
    share({connector: () => new ReplaySubject<LocationFix>(1)}),
    filter(fix => Date.now() - fix.t <= MAX_FIX_AGE_MS),
  );

  return {
    getCurrentFix: () =>
      firstValueFrom(
        freshFixes.pipe(
          filter(fix => fix.accuracyM <= MAX_ACCURACY_M),
          takeWhile(fix => fix.accuracyM > TARGET_ACCURACY_M, true),
          takeUntil(timer(CURRENT_FIX_TIMEOUT_MS)),
          reduce<LocationFix, LocationFix | null>(selectMoreAccurate, null),
        ),
      ),
    watchFixes: listener => {
      const subscription = freshFixes.subscribe(listener);
      return () => subscription.unsubscribe();
    },
  };
};

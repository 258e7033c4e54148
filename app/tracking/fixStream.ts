import {
  filter,
  firstValueFrom,
  map,
  mergeMap,
  Observable,
  pairwise,
  reduce,
  ReplaySubject,
  retry,
  share,
  startWith,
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

interface ReceivedFix {
  fix: LocationFix;
  /** By the phone's clock, on arrival. */
  ageMs: number;
}

/**
 * Android stamps fixes with satellite time, so on a phone whose clock is wrong
 * they all look stale. Live fixes keep a constant age; cached ones do not.
 */
const correctClockSkew = ([
  previous,
  current,
]: (ReceivedFix | null)[]): LocationFix[] => {
  if (current && Math.abs(current.ageMs) <= MAX_FIX_AGE_MS) {
    return [current.fix];
  }
  const isLive =
    previous &&
    current &&
    Math.abs(current.ageMs - previous.ageMs) <
      Math.min(MAX_FIX_AGE_MS, current.fix.t - previous.fix.t) / 2;
  return isLive ? [{...current.fix, t: current.fix.t + current.ageMs}] : [];
};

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
    map(fix => ({fix, ageMs: Date.now() - fix.t})),
    startWith(null),
    pairwise(),
    mergeMap(correctClockSkew),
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

import {MAX_TRACK_ACCURACY_M} from '@tailspan/core/trips/outlierFilter';
import type {LiveTrip} from '../../tracking/tripTracker';

const FIX_TIMEOUT_MS = 20_000;
const POINT_TIMEOUT_MS = 60_000;

export type RecordingStatus =
  'paused' | 'noLocation' | 'searching' | 'weakSignal' | 'recording';

export const getRecordingStatus = (
  {trip, access, latestFix}: LiveTrip,
  now: number,
): RecordingStatus => {
  if (trip.state === 'paused') {
    return 'paused';
  }
  if (access === 'denied') {
    return 'noLocation';
  }
  if (!latestFix || now - latestFix.t > FIX_TIMEOUT_MS) {
    return 'searching';
  }
  return latestFix.accuracyM > MAX_TRACK_ACCURACY_M
    ? 'weakSignal'
    : 'recording';
};

/** True when a missing or weak signal has lasted too long to be a passing one. */
export const isSignalLost = (liveTrip: LiveTrip, now: number): boolean =>
  ['searching', 'weakSignal'].includes(getRecordingStatus(liveTrip, now)) &&
  now - Math.max(liveTrip.trip.stateChangeTime, liveTrip.route.at(-1)?.t ?? 0) >
    POINT_TIMEOUT_MS;

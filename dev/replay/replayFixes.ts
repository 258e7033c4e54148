import type {LocationFix} from '@tailspan/core/trips/locationFix';
import type {TripPoints, TripTotals} from '@tailspan/core/trips/trip';
import {TripRecorder} from '@tailspan/core/trips/tripRecorder';

/** Records one trip without pauses, as the app does from Start to Stop. */
export const replayFixes = (fixes: LocationFix[]): TripTotals & TripPoints => {
  const recorder = new TripRecorder();
  const points = [
    ...fixes.flatMap(fix => recorder.addFix(fix)),
    ...recorder.endSegment(),
  ];
  return {...recorder.getTotals(), points};
};

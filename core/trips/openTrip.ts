import {encodeRoute} from './route';
import {TrackStatistics} from './trackStatistics';
import type {Trip, TripPoint} from './trip';

/** A trip that has started and not ended. It exists only on the phone. */
export interface OpenTrip extends Pick<
  Trip,
  'id' | 'startedAt' | 'utcOffsetMinutes'
> {
  state: 'active' | 'paused';
  /** Epoch milliseconds of the last start, pause or resume. */
  stateChangeTime: number;
  /** The time spent active before stateChangeTime. */
  previousDurationMs: number;
}

export const createOpenTrip = (
  id: string,
  now: number,
  utcOffsetMinutes: number,
): OpenTrip => ({
  id,
  startedAt: new Date(now).toISOString(),
  utcOffsetMinutes,
  state: 'active',
  stateChangeTime: now,
  previousDurationMs: 0,
});

export const getDurationMs = (trip: OpenTrip, now: number): number =>
  trip.previousDurationMs +
  (trip.state === 'active' ? Math.max(0, now - trip.stateChangeTime) : 0);

export const changeTripState = (
  trip: OpenTrip,
  state: OpenTrip['state'],
  now: number,
): OpenTrip => ({
  ...trip,
  state,
  stateChangeTime: now,
  previousDurationMs: getDurationMs(trip, now),
});

const roundToDecimeter = (lengthM: number) => Math.round(lengthM * 10) / 10;

export const endTrip = (
  trip: OpenTrip,
  points: TripPoint[],
  now: number,
): Trip => {
  const statistics = new TrackStatistics(points);
  const {distanceM, elevationGainM} = statistics.getTotals();
  return {
    id: trip.id,
    startedAt: trip.startedAt,
    // The phone's clock may have been set back during the trip.
    endedAt: new Date(Math.max(now, Date.parse(trip.startedAt))).toISOString(),
    utcOffsetMinutes: trip.utcOffsetMinutes,
    durationMs: getDurationMs(trip, now),
    distanceM: roundToDecimeter(distanceM),
    elevationGainM: roundToDecimeter(elevationGainM),
    pointCount: points.length,
    route: encodeRoute(points),
    elevationProfileM: statistics.getElevationProfileM().map(roundToDecimeter),
  };
};

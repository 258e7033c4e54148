import {randomUUID} from 'node:crypto';
import {createOpenTrip, endTrip} from '@tailspan/core/trips/openTrip';
import type {Trip, TripPoints} from '@tailspan/core/trips/trip';
import {POINT_BATCH_SIZE} from '@tailspan/core/trips/tripSchemas';
import type {AxiosInstance} from 'axios';
import {replayFixes} from './replayFixes';
import {getRiverPosition, RIVER_UTC_OFFSET_MINUTES} from './riverRoute';

export interface SampleTrip extends TripPoints {
  trip: Trip;
}

/** Records a trip along the replayed river. speedRatio is relative to the replay's speed. */
export const createSampleTrip = ({
  durationSeconds = 300,
  startedAt = '2026-06-06T12:00:00Z',
  speedRatio = 1,
} = {}): SampleTrip => {
  const startTime = Date.parse(startedAt);
  const {points} = replayFixes(
    Array.from({length: durationSeconds + 1}, (_, seconds) => ({
      ...getRiverPosition(seconds * speedRatio),
      t: startTime + seconds * 1000,
    })),
  );
  const openTrip = createOpenTrip(
    randomUUID(),
    startTime,
    RIVER_UTC_OFFSET_MINUTES,
  );
  return {
    trip: endTrip(openTrip, points, startTime + durationSeconds * 1000),
    points,
  };
};

export const uploadSampleTrip = async (
  api: AxiosInstance,
  sample = createSampleTrip(),
): Promise<SampleTrip> => {
  const {trip, points} = sample;
  const config = {validateStatus: (status: number) => status < 300};
  await api.put(`/trips/${trip.id}`, trip, config);
  for (let index = 0; index < points.length; index += POINT_BATCH_SIZE) {
    await api.put(
      `/trips/${trip.id}/points/${index / POINT_BATCH_SIZE}`,
      {points: points.slice(index, index + POINT_BATCH_SIZE)},
      config,
    );
  }
  return sample;
};

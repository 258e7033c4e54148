import {
  applyOffset,
  Coordinates,
  Offset,
} from '@tailspan/core/trips/coordinates';
import type {LocationFix} from '@tailspan/core/trips/locationFix';
import {createRandom} from '../samples/drawing/svg';

export interface TruePosition extends Offset {
  heightM?: number;
}

export interface TrackOptions {
  getPosition: (elapsedSeconds: number) => TruePosition;
  durationSeconds: number;
  seed?: number;
  intervalSeconds?: number;
  /** Standard deviation of the error on each axis. */
  errorM?: number;
  correlationSeconds?: number;
  accuracyM?: number;
  origin?: Coordinates;
  startTime?: number;
}

const BASE_ALTITUDE_M = 1500;

/** Samples a path with first-order Gauss-Markov error on all three axes. */
export const simulateTrack = ({
  getPosition,
  durationSeconds,
  seed = 1,
  intervalSeconds = 1,
  errorM = 2,
  correlationSeconds = 60,
  accuracyM = 8,
  origin = {lat: 45.35, lon: -111.72},
  startTime = Date.UTC(2026, 5, 6, 12),
}: TrackOptions): LocationFix[] => {
  const random = createRandom(seed);
  const drawError = () =>
    errorM *
    Math.sqrt(-2 * Math.log(random(0, 1))) *
    Math.cos(random(0, 2 * Math.PI));
  const correlation = Math.exp(-intervalSeconds / correlationSeconds);
  let errors = [drawError(), drawError(), drawError()];

  return Array.from(
    {length: Math.floor(durationSeconds / intervalSeconds) + 1},
    (_, index) => {
      errors = errors.map(
        error =>
          correlation * error + Math.sqrt(1 - correlation ** 2) * drawError(),
      );
      const {eastM, northM, heightM = 0} = getPosition(index * intervalSeconds);
      return {
        t: startTime + index * intervalSeconds * 1000,
        ...applyOffset(origin, {
          eastM: eastM + errors[0],
          northM: northM + errors[1],
        }),
        altM: BASE_ALTITUDE_M + heightM + errors[2],
        accuracyM,
      };
    },
  );
};

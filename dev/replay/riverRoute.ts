import {applyOffset, Coordinates} from '@tailspan/core/trips/coordinates';
import type {LocationFix} from '@tailspan/core/trips/locationFix';

const ROUTE_START: Coordinates = {lat: 45.3489, lon: -111.7172};
const DOWNSTREAM_SPEED_MPS = 3;

/** The position after elapsedSeconds on an endless, meandering river bank. */
export const getRiverPosition = (
  elapsedSeconds: number,
): Omit<LocationFix, 't'> => {
  const northM = elapsedSeconds * DOWNSTREAM_SPEED_MPS;
  const eastM = 70 * Math.sin(northM / 90) + 18 * Math.sin(northM / 31);
  return {
    ...applyOffset(ROUTE_START, {eastM, northM}),
    altM: 1500 + 25 * Math.sin(northM / 260),
    accuracyM: 5,
  };
};

import {applyOffset, Coordinates} from '@tailspan/core/trips/coordinates';
import type {LocationFix} from '@tailspan/core/trips/locationFix';

export const RIVER_UTC_OFFSET_MINUTES = -360;

const ROUTE_START: Coordinates = {lat: 45.3489, lon: -111.7172};
const DOWNSTREAM_SPEED_MPS = 3;

/** Returns a point on the bank of an endless, meandering river that flows north. */
export const getBankCoordinates = (northM: number): Coordinates =>
  applyOffset(ROUTE_START, {
    eastM: 70 * Math.sin(northM / 90) + 18 * Math.sin(northM / 31),
    northM,
  });

/** The position after elapsedSeconds along the bank. */
export const getRiverPosition = (
  elapsedSeconds: number,
): Omit<LocationFix, 't'> => {
  const northM = elapsedSeconds * DOWNSTREAM_SPEED_MPS;
  return {
    ...getBankCoordinates(northM),
    altM: 1500 + 25 * Math.sin(northM / 260),
    accuracyM: 5,
  };
};

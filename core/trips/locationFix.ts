import type {Coordinates} from './coordinates';

/** One reading of the phone's location receiver. */
export interface LocationFix extends Coordinates {
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
  /** The receiver's stated horizontal error radius. */
  accuracyM: number;
}

/** Receivers report 0,0 or a negative accuracy when they have no position. */
export const isValidFix = ({t, lat, lon, accuracyM}: LocationFix): boolean =>
  [t, lat, lon, accuracyM].every(Number.isFinite) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0) &&
  accuracyM >= 0;

import type {Coordinates} from './coordinates';

export interface TripPoint extends Coordinates {
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
  /** Increases after a pause or a gap. Nothing is drawn or counted between segments. */
  segment: number;
}

export interface TripTotals {
  distanceM: number;
  elevationGainM: number;
}

/** An ended trip. Its points are transferred separately, in batches. */
export interface Trip extends TripTotals {
  id: string;
  startedAt: string;
  endedAt: string;
  utcOffsetMinutes: number;
  /** Excludes pauses. */
  durationMs: number;
  pointCount: number;
  /** The simplified route: one Google encoded polyline per segment. */
  route: string[];
  /** Smoothed altitudes at equal steps of distance; empty without altitude. */
  elevationProfileM: number[];
}

export interface TripPoints {
  points: TripPoint[];
}

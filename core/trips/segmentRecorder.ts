import {applyOffset, Coordinates, getDistanceM, getOffset} from './coordinates';
import type {LocationFix} from './locationFix';
import type {TripPoint} from './trip';

const POINT_SPACING_M = 10;
const POINT_INTERVAL_MS = 15_000;
const MIN_ERROR_M = 5;
const JITTER_TIME_CONSTANT_MS = 1_500;
const MEAN_TIME_CONSTANT_MS = 120_000;
/** Movement is a distance from the mean position of this many error radii. */
const MOVEMENT_ERROR_FACTOR = 2;
/** A corner lengthens the step that passes it by this many error radii. */
const CORNER_ERROR_FACTOR = 0.3;
/** The same for a path that returns to the anchor. */
const REVERSAL_ERROR_FACTOR = 0.5;

const getSmoothingWeight = (elapsedMs: number, timeConstantMs: number) =>
  1 - Math.exp(-elapsedMs / timeConstantMs);

const interpolatePosition = (
  from: Coordinates,
  to: Coordinates,
  fraction: number,
) => {
  const {eastM, northM} = getOffset(from, to);
  return applyOffset(from, {
    eastM: eastM * fraction,
    northM: northM * fraction,
  });
};

/**
 * Selects one segment's points from filtered fixes. A fix that has not moved
 * beyond its own error repeats the anchor, which is the last accepted fix.
 */
export class SegmentRecorder {
  private latestFix: LocationFix;
  private latestPointTime: number;
  private meanPosition: Coordinates;
  private fixesSincePoint: LocationFix[] = [];

  constructor(
    private anchor: LocationFix,
    private readonly segment: number,
  ) {
    this.latestFix = anchor;
    this.latestPointTime = anchor.t;
    this.meanPosition = anchor;
  }

  /** Returns the point that is due at this fix, if any. */
  addFix(rawFix: LocationFix): TripPoint[] {
    const fix = this.smoothJitter(rawFix);
    this.updateMeanPosition(fix);
    this.latestFix = fix;
    const stepM = getDistanceM(this.anchor, fix);
    const hasMoved = stepM > this.getErrorM() && this.isMoving();
    const isDue =
      fix.t - this.latestPointTime >= POINT_INTERVAL_MS ||
      (hasMoved && stepM >= POINT_SPACING_M);
    if (!isDue) {
      this.fixesSincePoint.push(fix);
      return [];
    }
    const corner = this.findCorner(
      hasMoved ? CORNER_ERROR_FACTOR : REVERSAL_ERROR_FACTOR,
    );
    return [
      ...(corner ? [this.recordPoint(corner)] : []),
      this.recordPoint(hasMoved ? fix : this.anchor, fix.t),
    ];
  }

  /** Returns a point for the last few meters of a segment that ends in motion. */
  finish(): TripPoint[] {
    return this.latestFix.t > this.latestPointTime && this.isMoving()
      ? [this.recordPoint(this.latestFix)]
      : [];
  }

  recordPoint(position: LocationFix, t = position.t): TripPoint {
    this.anchor = position;
    this.latestPointTime = t;
    this.fixesSincePoint = [];
    return {
      t,
      lat: Number(position.lat.toFixed(6)),
      lon: Number(position.lon.toFixed(6)),
      altM: position.altM === null ? null : Number(position.altM.toFixed(1)),
      segment: this.segment,
    };
  }

  /** Finds the turn that a straight step to the latest fix would cut off. */
  private findCorner(errorFactor: number): LocationFix | undefined {
    const {anchor, latestFix, fixesSincePoint} = this;
    if (anchor.t < this.latestPointTime || !this.isMoving()) {
      return undefined;
    }
    const pathLengthsM = fixesSincePoint.map(
      fix => getDistanceM(anchor, fix) + getDistanceM(fix, latestFix),
    );
    const longestPathM = Math.max(...pathLengthsM);
    const detourM = longestPathM - getDistanceM(anchor, latestFix);
    return detourM > errorFactor * this.getErrorM()
      ? fixesSincePoint[pathLengthsM.indexOf(longestPathM)]
      : undefined;
  }

  private getErrorM(): number {
    return Math.max(
      MIN_ERROR_M,
      this.anchor.accuracyM,
      this.latestFix.accuracyM,
    );
  }

  /**
   * Two noisy fixes of one position can be an error radius apart, but neither
   * is that far from the mean.
   */
  private isMoving(): boolean {
    return [this.latestFix, this.anchor].some(
      fix =>
        getDistanceM(this.meanPosition, fix) >
        MOVEMENT_ERROR_FACTOR * this.getErrorM(),
    );
  }

  /** A step well beyond the fix's accuracy is real movement, and is left as it is. */
  private smoothJitter(fix: LocationFix): LocationFix {
    const weight = getSmoothingWeight(
      fix.t - this.latestFix.t,
      JITTER_TIME_CONSTANT_MS,
    );
    return getDistanceM(this.latestFix, fix) >
      MOVEMENT_ERROR_FACTOR * fix.accuracyM
      ? fix
      : {...fix, ...interpolatePosition(this.latestFix, fix, weight)};
  }

  private updateMeanPosition(fix: LocationFix): void {
    const weight = getSmoothingWeight(
      fix.t - this.latestFix.t,
      MEAN_TIME_CONSTANT_MS,
    );
    this.meanPosition = interpolatePosition(this.meanPosition, fix, weight);
  }
}

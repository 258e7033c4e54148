import {getDistanceM} from './coordinates';
import {SegmentElevation} from './segmentElevation';
import type {TripPoint, TripTotals} from './trip';

export const ELEVATION_PROFILE_LENGTH = 81;

/** Accumulates distance and elevation over a trip's points, in time order. */
export class TrackStatistics {
  private readonly elevations: SegmentElevation[] = [];
  private previousPoint?: TripPoint;
  private distanceM = 0;
  private endedSegmentsGainM = 0;

  constructor(points: TripPoint[] = []) {
    points.forEach(point => this.addPoint(point));
  }

  addPoint(point: TripPoint): void {
    const previousPoint = this.previousPoint;
    this.previousPoint = point;
    if (previousPoint?.segment !== point.segment) {
      this.endedSegmentsGainM = this.getTotals().elevationGainM;
      this.elevations.push(new SegmentElevation());
      this.addAltitude(point);
      return;
    }
    const stepM = getDistanceM(previousPoint, point);
    if (stepM > 0) {
      this.distanceM += stepM;
      this.addAltitude(point);
    }
  }

  getTotals(): TripTotals {
    return {
      distanceM: this.distanceM,
      elevationGainM:
        this.endedSegmentsGainM + (this.elevations.at(-1)?.getGainM() ?? 0),
    };
  }

  /** Interpolates the smoothed altitude at equal steps of distance. */
  getElevationProfileM(): number[] {
    const samples = this.elevations.flatMap(elevation =>
      elevation.listSmoothedSamples(),
    );
    if (samples.length < 2 || this.distanceM === 0) {
      return [];
    }
    let nextIndex = 1;
    return Array.from({length: ELEVATION_PROFILE_LENGTH}, (_, index) => {
      const distanceM =
        (this.distanceM * index) / (ELEVATION_PROFILE_LENGTH - 1);
      while (
        nextIndex < samples.length - 1 &&
        samples[nextIndex].distanceM < distanceM
      ) {
        nextIndex++;
      }
      const [before, after] = samples.slice(nextIndex - 1, nextIndex + 1);
      const fraction =
        (distanceM - before.distanceM) /
        (after.distanceM - before.distanceM || 1);
      return (
        before.altM +
        Math.max(0, Math.min(1, fraction)) * (after.altM - before.altM)
      );
    });
  }

  private addAltitude({t, altM}: TripPoint): void {
    if (altM !== null) {
      this.elevations.at(-1)?.addSample({t, altM, distanceM: this.distanceM});
    }
  }
}

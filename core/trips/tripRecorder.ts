import type {LocationFix} from './locationFix';
import {FilteredFix, OutlierFilter} from './outlierFilter';
import {SegmentRecorder} from './segmentRecorder';
import {TrackStatistics} from './trackStatistics';
import type {TripPoint, TripTotals} from './trip';

/** Turns raw fixes into a trip's points and totals, at a constant cost per fix. */
export class TripRecorder {
  private readonly statistics: TrackStatistics;
  private outlierFilter = new OutlierFilter();
  private segmentRecorder?: SegmentRecorder;
  private nextSegment = 0;

  /** Continues the last segment of recordedPoints, as after a restart of the app. */
  constructor(recordedPoints: TripPoint[] = []) {
    this.statistics = new TrackStatistics(recordedPoints);
    const lastPoint = recordedPoints.at(-1);
    if (lastPoint) {
      const lastFix = {...lastPoint, accuracyM: 0};
      this.outlierFilter = new OutlierFilter(lastFix);
      this.segmentRecorder = new SegmentRecorder(lastFix, lastPoint.segment);
      this.nextSegment = lastPoint.segment + 1;
    }
  }

  /** Returns the new points to store. */
  addFix(fix: LocationFix): TripPoint[] {
    return this.accumulatePoints(
      this.selectPoints(this.outlierFilter.addFix(fix)),
    );
  }

  /** Call at a pause or stop. Returns the segment's last points. */
  endSegment(): TripPoint[] {
    const points = [
      ...this.selectPoints(this.outlierFilter.flush()),
      ...this.finishSegment(),
    ];
    this.outlierFilter = new OutlierFilter();
    return this.accumulatePoints(points);
  }

  getTotals(): TripTotals {
    return this.statistics.getTotals();
  }

  private selectPoints(fixes: FilteredFix[]): TripPoint[] {
    return fixes.flatMap(fix =>
      this.segmentRecorder && fix.isContinuous
        ? this.segmentRecorder.addFix(fix)
        : [...this.finishSegment(), this.startSegment(fix)],
    );
  }

  private startSegment(fix: LocationFix): TripPoint {
    this.segmentRecorder = new SegmentRecorder(fix, this.nextSegment++);
    return this.segmentRecorder.recordPoint(fix);
  }

  private finishSegment(): TripPoint[] {
    const points = this.segmentRecorder?.finish() ?? [];
    this.segmentRecorder = undefined;
    return points;
  }

  private accumulatePoints(points: TripPoint[]): TripPoint[] {
    points.forEach(point => this.statistics.addPoint(point));
    return points;
  }
}

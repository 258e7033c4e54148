import {
  AltitudeSample,
  getSmoothedAltitudeM,
  SMOOTHING_RADIUS_M,
} from './altitudeSmoothing';
import {advanceClimb, ClimbState} from './climb';

// Altitude error drifts with time, so the smoothing axis advances no faster
// than a walk. The window then spans at least two minutes, on a boat too.
const MAX_PROGRESS_SPEED_MPS = 1.4;

export interface ElevationSample {
  t: number;
  /** Distance from the start of the trip. */
  distanceM: number;
  altM: number;
}

/** The elevation gain of one segment, at a constant cost per sample. */
export class SegmentElevation {
  private readonly samples: (ElevationSample & AltitudeSample)[] = [];
  /** The number of leading samples whose smoothing window is complete. */
  private settledCount = 0;
  private settledClimb?: ClimbState;

  addSample(sample: ElevationSample): void {
    const previous = this.samples.at(-1);
    const progressM = previous
      ? previous.progressM +
        Math.min(
          sample.distanceM - previous.distanceM,
          (MAX_PROGRESS_SPEED_MPS * (sample.t - previous.t)) / 1000,
        )
      : 0;
    this.samples.push({...sample, progressM});
    while (
      progressM - this.samples[this.settledCount].progressM >=
      SMOOTHING_RADIUS_M
    ) {
      this.settledClimb = this.applySample(
        this.settledClimb,
        this.settledCount,
      );
      this.settledCount++;
    }
  }

  getGainM(): number {
    let climb = this.settledClimb;
    for (let index = this.settledCount; index < this.samples.length; index++) {
      climb = this.applySample(climb, index);
    }
    return climb?.gainM ?? 0;
  }

  listSmoothedSamples(): ElevationSample[] {
    return this.samples.map(({t, distanceM}, index) => ({
      t,
      distanceM,
      altM: getSmoothedAltitudeM(this.samples, index),
    }));
  }

  private applySample(
    climb: ClimbState | undefined,
    index: number,
  ): ClimbState {
    const altM = getSmoothedAltitudeM(this.samples, index);
    return climb
      ? advanceClimb(climb, altM)
      : {gainM: 0, levelM: altM, slopeHeightM: 0};
  }
}

import {getDistanceM} from './coordinates';
import {isValidFix, LocationFix} from './locationFix';

export const MAX_TRACK_ACCURACY_M = 35;
/** 180 km/h, which is above a tournament boat's top speed. */
const MAX_SPEED_MPS = 50;
const MAX_GAP_MS = 5 * 60_000;
const MAX_SUSPECT_DURATION_MS = 30_000;

export interface FilteredFix extends LocationFix {
  /** False when the path from the previous fix is unknown. */
  isContinuous: boolean;
}

const isReachable = (from: LocationFix, to: LocationFix): boolean =>
  getDistanceM(from, to) <=
  MAX_SPEED_MPS * Math.max(1, (to.t - from.t) / 1000) +
    from.accuracyM +
    to.accuracyM;

/** True when middle lies far from two neighbors that are close to each other. */
const isSpike = (
  before: LocationFix,
  middle: LocationFix,
  after: LocationFix,
) =>
  Math.min(getDistanceM(before, middle), getDistanceM(middle, after)) >
  getDistanceM(before, after) + middle.accuracyM;

/**
 * Drops invalid, inaccurate, out-of-order and impossibly fast fixes. Each fix
 * is held until the next one shows that it was not a spike.
 */
export class OutlierFilter {
  private pendingFix?: FilteredFix;
  private trustedFixCount = 0;
  /** Consecutive fixes that agree with each other after an impossible jump. */
  private suspectFixes: LocationFix[] = [];

  constructor(private releasedFix?: LocationFix) {}

  /** Returns the fixes that this one confirms, oldest first. */
  addFix(fix: LocationFix): FilteredFix[] {
    const trustedFix = this.pendingFix ?? this.releasedFix;
    const suspectFix = this.suspectFixes.at(-1);
    const latestTime = (suspectFix ?? trustedFix)?.t ?? -Infinity;
    if (
      !isValidFix(fix) ||
      fix.accuracyM > MAX_TRACK_ACCURACY_M ||
      fix.t <= latestTime
    ) {
      return [];
    }
    if (suspectFix && isReachable(suspectFix, fix)) {
      return this.addSuspectFix(fix);
    }
    this.suspectFixes = [];
    if (!trustedFix || fix.t - trustedFix.t > MAX_GAP_MS) {
      return this.addTrustedFix({...fix, isContinuous: false});
    }
    return isReachable(trustedFix, fix)
      ? this.addTrustedFix({...fix, isContinuous: true})
      : this.addSuspectFix(fix);
  }

  /** Releases the held fix when no more will follow. */
  flush(): FilteredFix[] {
    const fix = this.pendingFix;
    this.releasedFix = fix ?? this.releasedFix;
    this.pendingFix = undefined;
    return fix ? [fix] : [];
  }

  private addTrustedFix(fix: FilteredFix): FilteredFix[] {
    const confirmedFixes = this.isPendingFixConfirmed(fix) ? this.flush() : [];
    this.pendingFix = fix;
    this.trustedFixCount = fix.isContinuous ? this.trustedFixCount + 1 : 1;
    return confirmedFixes;
  }

  private isPendingFixConfirmed(nextFix: FilteredFix): boolean {
    const {releasedFix, pendingFix} = this;
    if (!releasedFix || !pendingFix?.isContinuous) {
      return nextFix.isContinuous;
    }
    return !nextFix.isContinuous || !isSpike(releasedFix, pendingFix, nextFix);
  }

  /** Accepts suspectFixes once they span MAX_SUSPECT_DURATION_MS or outnumber the trusted fixes. */
  private addSuspectFix(fix: LocationFix): FilteredFix[] {
    const suspectCount = this.suspectFixes.push(fix);
    if (
      suspectCount <= this.trustedFixCount &&
      fix.t - this.suspectFixes[0].t < MAX_SUSPECT_DURATION_MS
    ) {
      return [];
    }
    return this.suspectFixes
      .splice(0)
      .flatMap((suspect, index) =>
        this.addTrustedFix({...suspect, isContinuous: index > 0}),
      );
  }
}

import {FAIL_REASONS} from '@tailspan/core/measuring/failReasons';
import {getDistance, interpolatePoint} from './geometry';
import type {FailedFrame, FrameResult, MeasuredFrame} from './measureFrame';
import {sampleColor} from './media/rgbImage';
import {getMean, getMedian} from './statistics';
import {addFrameSpread} from './tolerance';

/** The mean squared gradient of the green channel from snout to tail. */
const getSharpness = ({image, fish: {snout, tail}}: MeasuredFrame): number => {
  const sampleCount = Math.ceil(getDistance(snout, tail));
  const levels = Array.from(
    {length: sampleCount + 1},
    (_, index) =>
      sampleColor(image, interpolatePoint(snout, tail, index / sampleCount))[1],
  );
  return getMean(
    levels.slice(1).map((level, index) => (level - levels[index]) ** 2),
  );
};

/** Returns the sharpest of the half of the frames that agree best with the reported length. */
const selectBestFrame = (
  frames: MeasuredFrame[],
  lengthMm: number,
): MeasuredFrame =>
  frames
    .toSorted(
      (left, right) =>
        Math.abs(left.lengthMm - lengthMm) -
        Math.abs(right.lengthMm - lengthMm),
    )
    .slice(0, Math.ceil(frames.length / 2))
    .sort((left, right) => getSharpness(right) - getSharpness(left))[0];

/** Sorting by reason puts a reason that most frames share in the middle. */
const selectTypicalFailure = (frames: FailedFrame[]): FailedFrame =>
  frames.toSorted(
    (left, right) =>
      FAIL_REASONS.indexOf(left.failReason) -
      FAIL_REASONS.indexOf(right.failReason),
  )[Math.floor(frames.length / 2)];

/** Returns the best frame with the medians of all valid frames, or a failure if none is valid. */
export const combineFrames = (frames: FrameResult[]): FrameResult => {
  const measuredFrames = frames.filter(frame => frame.status === 'measured');
  if (measuredFrames.length === 0) {
    return selectTypicalFailure(
      frames.filter(frame => frame.status === 'failed'),
    );
  }
  const lengthsMm = measuredFrames.map(frame => frame.lengthMm);
  const lengthMm = getMedian(lengthsMm);
  const depthMm = getMedian(measuredFrames.map(frame => frame.depthMm));
  const toleranceMm = getMedian(measuredFrames.map(frame => frame.toleranceMm));
  return {
    ...selectBestFrame(measuredFrames, lengthMm),
    lengthMm: Math.round(lengthMm * 10) / 10,
    depthMm: Math.round(depthMm * 10) / 10,
    toleranceMm: Math.round(addFrameSpread(toleranceMm, lengthsMm)),
  };
};

import type {BallModel} from '@tailspan/core/markers/markerModels';
import {MAX_LEVEL_TILT_DEGREES} from '@tailspan/core/measuring/limits';
import {getDistance} from '../geometry';
import {getMedian} from '../statistics';
import type {RgbImage} from '../types';
import {type Circle, findBallCandidates, MIN_RADIUS_PX} from './ballCandidates';
import {getSaturation, scoreBallColor} from './ballColor';
import {measureRimBlurPx} from './ballEdges';
import {expandToOuterRim} from './ballOuterRim';
import {type BallOutline, fitBallOutline} from './ballOutline';
import {refineBallSize} from './ballSize';
import {
  getMinorRadius,
  getPolarPoint,
  getRadiusAt,
  listAngles,
} from './ellipse';
import {getNominalFocalLengthPx, type MarkerDetection} from './markerDetection';
import {sampleRingColors} from './ringColors';

/** Skin and wood share the orange ball's hue, so its thresholds are the higher of the two. */
const FACE_THRESHOLDS: Record<
  BallModel,
  {minSaturation: number; highChromaScore: number}
> = {
  ball40: {minSaturation: 0.58, highChromaScore: 70},
  ball67: {minSaturation: 0.36, highChromaScore: 50},
};
const MIN_FACE_SCORE = 35;
const FACE_RING_FRACTIONS = [0.25, 0.5, 0.7, 0.85];

const MIN_RIM_COVERAGE = 0.62;
const CLEAR_RIM_COVERAGE = 0.8;
const OUTLINE_POINT_COUNT = 32;

/** A ball's radius over that of its candidate, which may be only the lit part. */
const MAX_RADIUS_RATIO = 2;

/** The error of the diameter for each pixel of blur, which mixes a ball's shading into its edge. */
const BLUR_TOLERANCE = 0.7;
/** The relative error of the diameter for each unit of rim coverage under CLEAR_RIM_COVERAGE. */
const HIDDEN_RIM_TOLERANCE = 0.2;
const TILT_TOLERANCE_RADIANS = (MAX_LEVEL_TILT_DEGREES * Math.PI) / 180;

/** A ball in deep shade needs more rim coverage than one with high chroma. Returns null for a face of the wrong colour. */
const getRequiredCoverage = (
  image: RgbImage,
  model: BallModel,
  circle: Circle,
): number | null => {
  const colors = sampleRingColors(image, circle, FACE_RING_FRACTIONS, 24);
  const {minSaturation, highChromaScore} = FACE_THRESHOLDS[model];
  const score = getMedian(colors.map(color => scoreBallColor(model, ...color)));
  if (
    score < MIN_FACE_SCORE ||
    getMedian(colors.map(getSaturation)) < minSaturation
  ) {
    return null;
  }
  return score < highChromaScore ? CLEAR_RIM_COVERAGE : MIN_RIM_COVERAGE;
};

const isBall = (
  image: RgbImage,
  model: BallModel,
  outline: BallOutline,
): boolean =>
  outline.radius >= MIN_RADIUS_PX &&
  outline.rimCoverage >=
    (getRequiredCoverage(image, model, outline) ?? Infinity);

const isOverlapping = (left: Circle, right: Circle): boolean =>
  getDistance(left.centre, right.centre) < Math.max(left.radius, right.radius);

/** May leave out a ball that is much smaller than another. */
const findBalls = async (
  image: RgbImage,
  model: BallModel,
): Promise<BallOutline[]> => {
  const outlines: BallOutline[] = [];
  const hasClearerOutline = (circle: Circle, rimCoverage: number): boolean =>
    outlines.some(
      other => other.rimCoverage > rimCoverage && isOverlapping(other, circle),
    );
  const hasLargerBall = (candidateRadiusPx: number): boolean =>
    outlines.some(
      ({radius, rimCoverage}) =>
        rimCoverage > CLEAR_RIM_COVERAGE &&
        radius > MAX_RADIUS_RATIO * candidateRadiusPx,
    );
  const fitCandidate = (candidate: Circle): void => {
    if (
      hasLargerBall(candidate.radius) ||
      hasClearerOutline(candidate, CLEAR_RIM_COVERAGE) ||
      getRequiredCoverage(image, model, candidate) === null
    ) {
      return;
    }
    const outline = fitBallOutline(image, model, candidate);
    if (outline && isBall(image, model, outline)) {
      outlines.push(outline);
    }
  };

  const {largeDiscs, maxSmallRadiusPx, findAllDiscs} = await findBallCandidates(
    image,
    model,
  );
  // This is usually the ball, which makes the search of the smallest octave unnecessary.
  const firstDisc = largeDiscs.at(0);
  if (firstDisc) {
    fitCandidate(firstDisc);
  }
  const discs = hasLargerBall(maxSmallRadiusPx) ? largeDiscs : findAllDiscs();
  discs.filter(disc => disc !== firstDisc).forEach(fitCandidate);
  return outlines.filter(
    outline => !hasClearerOutline(outline, outline.rimCoverage),
  );
};

export const detectBall = async (
  image: RgbImage,
  model: BallModel,
  diameterMm: number,
): Promise<MarkerDetection | null> => {
  // Of several, the largest gives the shortest fish, so a float or a distant ball cannot inflate a length.
  const largest = (await findBalls(image, model))
    .sort((left, right) => right.radius - left.radius)
    .at(0);
  if (!largest) {
    return null;
  }
  const outline = expandToOuterRim(image, model, largest);
  const ball = refineBallSize(image, model, outline);
  const sizePx = 2 * getMinorRadius(ball);
  const blurPx = measureRimBlurPx(image, ball);
  const mmPerPixel = diameterMm / sizePx;
  return {
    centre: ball.centre,
    sizePx,
    outline: listAngles(OUTLINE_POINT_COUNT).map(angle =>
      getPolarPoint(ball.centre, angle, getRadiusAt(ball, angle)),
    ),
    mapToPlane: ({x, y}) => ({x: x * mmPerPixel, y: y * mmPerPixel}),
    getScaleTolerance: pixel =>
      Math.hypot(
        (BLUR_TOLERANCE * blurPx) / sizePx,
        HIDDEN_RIM_TOLERANCE *
          Math.max(0, CLEAR_RIM_COVERAGE - outline.rimCoverage),
        (TILT_TOLERANCE_RADIANS * getDistance(ball.centre, pixel)) /
          getNominalFocalLengthPx(image),
      ),
  };
};

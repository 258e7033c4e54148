import type {BallModel} from '@tailspan/core/markers/markerModels';
import {getDistance} from '../geometry';
import {sampleColor} from '../media/rgbImage';
import {getMedian} from '../statistics';
import type {RgbImage} from '../types';
import {type Circle, findBallCandidates, MIN_RADIUS_PX} from './ballCandidates';
import {getSaturation, scoreBallColor} from './ballColor';
import {type BallOutline, fitBallOutline} from './ballOutline';
import {
  getMinorRadius,
  getPolarPoint,
  getRadiusAt,
  listAngles,
} from './ellipse';
import {getNominalFocalLengthPx, type MarkerDetection} from './markerDetection';

/** Skin and wood share the orange ball's hue, so it has to be the more vivid of the two. */
const MIN_FACE_COLORS: Record<BallModel, {score: number; saturation: number}> =
  {
    ball40: {score: 70, saturation: 0.58},
    ball67: {score: 50, saturation: 0.36},
  };
const FACE_RING_FRACTIONS = [0.25, 0.5, 0.7, 0.85];

const MIN_RIM_COVERAGE = 0.62;
const CLEAR_RIM_COVERAGE = 0.85;
const OUTLINE_POINT_COUNT = 32;

const DIAMETER_TOLERANCE_PX = 0.8;
/** The relative error of the diameter for each unit of rim coverage under CLEAR_RIM_COVERAGE. */
const HIDDEN_RIM_TOLERANCE = 0.15;
/** A ball shows no tilt, so the phone is assumed square to the fish within 3°. */
const TILT_TOLERANCE_RADIANS = (3 * Math.PI) / 180;

const hasBallColor = (
  image: RgbImage,
  model: BallModel,
  {centre, radius}: Circle,
): boolean => {
  const colors = FACE_RING_FRACTIONS.flatMap(fraction =>
    listAngles(24).map(angle =>
      sampleColor(image, getPolarPoint(centre, angle, fraction * radius)),
    ),
  );
  return (
    getMedian(colors.map(color => scoreBallColor(model, ...color))) >=
      MIN_FACE_COLORS[model].score &&
    getMedian(colors.map(getSaturation)) >= MIN_FACE_COLORS[model].saturation
  );
};

const isOverlapping = (left: Circle, right: Circle): boolean =>
  getDistance(left.centre, right.centre) < Math.max(left.radius, right.radius);

const findBalls = async (
  image: RgbImage,
  model: BallModel,
): Promise<BallOutline[]> => {
  const outlines: BallOutline[] = [];
  const hasClearerOutline = (circle: Circle, rimCoverage: number): boolean =>
    outlines.some(
      other => other.rimCoverage > rimCoverage && isOverlapping(other, circle),
    );

  for (const candidate of await findBallCandidates(image, model)) {
    if (
      hasClearerOutline(candidate, CLEAR_RIM_COVERAGE) ||
      !hasBallColor(image, model, candidate)
    ) {
      continue;
    }
    const outline = fitBallOutline(image, model, candidate);
    if (
      outline &&
      outline.radius >= MIN_RADIUS_PX &&
      outline.rimCoverage >= MIN_RIM_COVERAGE &&
      hasBallColor(image, model, outline)
    ) {
      outlines.push(outline);
    }
  }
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
  const ball = (await findBalls(image, model))
    .sort((left, right) => right.radius - left.radius)
    .at(0);
  if (!ball) {
    return null;
  }
  const sizePx = 2 * getMinorRadius(ball);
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
        DIAMETER_TOLERANCE_PX / sizePx,
        HIDDEN_RIM_TOLERANCE *
          Math.max(0, CLEAR_RIM_COVERAGE - ball.rimCoverage),
        (TILT_TOLERANCE_RADIANS * getDistance(ball.centre, pixel)) /
          getNominalFocalLengthPx(image),
      ),
  };
};

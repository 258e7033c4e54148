import type {BallModel} from '@tailspan/core/markers/markerModels';
import {type Color, isInsideImage, sampleColor} from '../media/rgbImage';
import {clampValue, getMean} from '../statistics';
import type {Point, RgbImage} from '../types';
import {isSurfaceBoundary} from './ballColor';
import {type Ellipse, getPolarPoint, getRadiusAt, listAngles} from './ellipse';

export const RIM_RAY_COUNT = 120;

/** A profile runs this many steps to each side of the expected edge. */
const PROFILE_REACH_STEPS = 8;
const GRADIENT_SPAN_STEPS = 2;
const STEPS_PER_RADIUS = 80;
const MIN_STEP_PX = 0.5;

/** Keeps the noise of nearly black pixels from being amplified. */
const LEVEL_OFFSET = 10;

/** A peak this far from the fitted outline counts half. */
const HALF_RANK_STEPS = 3;
const MIN_PEAK_FRACTION = 0.4;

// The smallest colour change inside an edge, as a fraction of the change at the edge.
const STEP_INNER_CHANGE = 0.25;
const RAMP_INNER_CHANGE = 0.55;
const MIN_SHARPNESS = 0.05;

export interface RimPoint extends Point {
  /** 1 at a step, such as the rim, and near 0 on a ramp, such as the ball's own shading. */
  sharpness: number;
}

export const getProfileStepPx = (
  {radius}: Ellipse,
  minStepPx: number,
): number => Math.max(minStepPx, radius / STEPS_PER_RADIUS);

/** Averages three neighbouring points along the rim, against noise and a tennis ball's fuzz. */
const sampleArc = (
  image: RgbImage,
  centre: Point,
  angle: number,
  radius: number,
): Color => {
  const sum: Color = [0, 0, 0];
  for (let side = -1; side <= 1; side++) {
    const sampleAngle = angle + (side * 2 * Math.PI) / (3 * RIM_RAY_COUNT);
    const color = sampleColor(
      image,
      getPolarPoint(centre, sampleAngle, radius),
    );
    sum[0] += color[0] / 3;
    sum[1] += color[1] / 3;
    sum[2] += color[2] / 3;
  }
  return sum;
};

/** The fourth root of luma. */
const getShadingDivisor = ([red, green, blue]: Color): number =>
  Math.sqrt(
    Math.sqrt(0.299 * red + 0.587 * green + 0.114 * blue + LEVEL_OFFSET),
  );

/** Discounts brightness, so that a ball's own shading pulls its edge inward less. */
const getColorDistance = (left: Color, right: Color): number => {
  const leftDivisor = getShadingDivisor(left);
  const rightDivisor = getShadingDivisor(right);
  let sum = 0;
  for (let channel = 0; channel < 3; channel++) {
    sum += (left[channel] / leftDivisor - right[channel] / rightDivisor) ** 2;
  }
  return Math.sqrt(sum / (leftDivisor * rightDivisor));
};

/** The centroid of a peak's upper half, which compression noise moves less than its maximum. */
const getPeakCentroid = (values: number[], peakIndex: number): number => {
  const halfHeight = values[peakIndex] / 2;
  let firstIndex = peakIndex;
  while (values[firstIndex - 1] > halfHeight) {
    firstIndex--;
  }
  let area = 0;
  let moment = 0;
  for (let index = firstIndex; values[index] > halfHeight; index++) {
    area += values[index] - halfHeight;
    moment += index * (values[index] - halfHeight);
  }
  return moment / area;
};

const getPeakSharpness = (changes: number[], peakIndex: number): number => {
  const innerChange =
    Math.min(...changes.slice(0, peakIndex)) / changes[peakIndex];
  return clampValue(
    (RAMP_INNER_CHANGE - innerChange) / (RAMP_INNER_CHANGE - STEP_INNER_CHANGE),
    MIN_SHARPNESS,
    1,
  );
};

/** Returns where the colour changes fastest. The offset is in fractional steps from the profile's middle. */
const locateSteepestChange = (
  colors: Color[],
): {offset: number; sharpness: number} | null => {
  const changes = colors
    .slice(GRADIENT_SPAN_STEPS)
    .map((color, index) => getColorDistance(colors[index], color));
  const middle = (changes.length - 1) / 2;
  // Of two peaks, such as the rim and a seam beside it, the one nearer the fitted outline is the more probable.
  const ranks = changes.map((change, index) =>
    change > changes[index - 1] && change >= changes[index + 1]
      ? change / (1 + ((index - middle) / HALF_RANK_STEPS) ** 2)
      : 0,
  );
  const index = ranks.indexOf(Math.max(...ranks));
  const isClearPeak =
    ranks[index] > 0 &&
    changes[index] >= MIN_PEAK_FRACTION * Math.max(...changes);
  return isClearPeak
    ? {
        offset: getPeakCentroid(changes, index) - middle,
        sharpness: getPeakSharpness(changes, index),
      }
    : null;
};

/** Locates the rim near an ellipse to a fraction of a pixel, on each ray where the ball's colour ends there. */
export const findRimPoints = (
  image: RgbImage,
  model: BallModel,
  ellipse: Ellipse,
): RimPoint[] => {
  const step = getProfileStepPx(ellipse, MIN_STEP_PX);
  return listAngles(RIM_RAY_COUNT).flatMap(angle => {
    const radius = getRadiusAt(ellipse, angle);
    const colors = Array.from(
      {length: 2 * PROFILE_REACH_STEPS + 1},
      (_, index) =>
        sampleArc(
          image,
          ellipse.centre,
          angle,
          radius + (index - PROFILE_REACH_STEPS) * step,
        ),
    );
    const edge = isSurfaceBoundary(model, colors[2], colors[colors.length - 3])
      ? locateSteepestChange(colors)
      : null;
    if (edge === null) {
      return [];
    }
    const point = getPolarPoint(
      ellipse.centre,
      angle,
      radius + edge.offset * step,
    );
    return isInsideImage(image, point)
      ? {x: point.x, y: point.y, sharpness: edge.sharpness}
      : [];
  });
};

/** Returns the deviation of the Gaussian blur that would make a sharp rim as soft as this one. */
export const measureRimBlurPx = (image: RgbImage, ellipse: Ellipse): number => {
  const reachPx = Math.ceil(Math.max(3, 0.15 * ellipse.radius));
  const profile = Array.from({length: 2 * reachPx + 1}, (_, index): Color => {
    const ring = listAngles(RIM_RAY_COUNT).map(angle =>
      sampleColor(
        image,
        getPolarPoint(
          ellipse.centre,
          angle,
          getRadiusAt(ellipse, angle) + index - reachPx,
        ),
      ),
    );
    const getChannelMean = (channel: number): number =>
      getMean(ring.map(color => color[channel]));
    return [getChannelMean(0), getChannelMean(1), getChannelMean(2)];
  });
  const slopes = profile
    .slice(1)
    .map((color, index) => getColorDistance(profile[index], color));
  return (
    getColorDistance(profile[0], profile[2 * reachPx]) /
    (Math.sqrt(2 * Math.PI) * Math.max(...slopes))
  );
};

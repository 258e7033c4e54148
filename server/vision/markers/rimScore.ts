import {getDistance} from '../geometry';
import {type Color, sampleColor} from '../media/rgbImage';
import {clampValue, getDotProduct, getMedian} from '../statistics';
import type {Point, RgbImage} from '../types';
import {getBrightness} from './ballColor';
import {RIM_RAY_COUNT, type RimPoint} from './ballEdges';
import {predictNominalStretch, STRETCH_FACTORS} from './ballOutline';
import {type Ellipse, getPolarPoint, getRadiusAt, listAngles} from './ellipse';
import {sampleRingColors} from './ringColors';

const OVERFLOW_WEIGHT = 1.5;
const STRETCH_ERROR_WEIGHT = 4;

// In radii of the ellipse.
const INNER_RING_RADII = [0.25, 0.5, 0.7];
const OUTER_RING_RADII = [1.02, 1.1, 1.2];
const BLUR_MARGIN_PX = 2;
const RING_POINT_COUNT = 60;
const MAX_CHROMATICITY_DISTANCE = 0.06;

/** Each channel's share of the sum, which shading does not change. */
const getChromaticity = (color: Color): number[] => {
  const sum = Math.max(getBrightness(color), 1);
  return color.map(level => level / sum);
};

const measureFaceChromaticity = (
  image: RgbImage,
  ellipse: Ellipse,
): number[] => {
  const samples = sampleRingColors(
    image,
    ellipse,
    INNER_RING_RADII,
    RING_POINT_COUNT,
  ).map(getChromaticity);
  return [0, 1, 2].map(channel =>
    getMedian(samples.map(sample => sample[channel])),
  );
};

/** Returns the fraction of directions in which the ball's colour continues outside the ellipse. */
const measureColorOverflow = (image: RgbImage, ellipse: Ellipse): number => {
  const faceChromaticity = measureFaceChromaticity(image, ellipse);
  const hasFaceColor = (point: Point): boolean =>
    Math.hypot(
      ...getChromaticity(sampleColor(image, point)).map(
        (share, channel) => share - faceChromaticity[channel],
      ),
    ) < MAX_CHROMATICITY_DISTANCE;
  const overflowAngles = listAngles(RING_POINT_COUNT).filter(angle =>
    OUTER_RING_RADII.some(ringRadius =>
      hasFaceColor(
        getPolarPoint(
          ellipse.centre,
          angle,
          ringRadius * getRadiusAt(ellipse, angle) + BLUR_MARGIN_PX,
        ),
      ),
    ),
  );
  return overflowAngles.length / RING_POINT_COUNT;
};

/** Returns the distance to the nearest stretch that a lens gives a sphere at the ellipse's centre. */
const getStretchError = (
  image: RgbImage,
  {centre, stretch}: Ellipse,
): number => {
  const {x, y} = predictNominalStretch(image, centre);
  const factor = clampValue(
    getDotProduct([stretch.x, stretch.y], [x, y]) /
      (x * x + y * y + Number.EPSILON),
    Math.min(...STRETCH_FACTORS),
    Math.max(...STRETCH_FACTORS),
  );
  return getDistance(stretch, {x: factor * x, y: factor * y});
};

/**
 * Returns at most 1, for a sphere's outline with a sharp edge all round and another colour outside.
 * Ball-coloured ground lowers the score of every ellipse, so a low score alone rejects nothing.
 */
export const scoreRim = (
  image: RgbImage,
  ellipse: Ellipse,
  inliers: RimPoint[],
): number =>
  inliers.reduce((sum, {sharpness}) => sum + sharpness, 0) / RIM_RAY_COUNT -
  OVERFLOW_WEIGHT * measureColorOverflow(image, ellipse) -
  STRETCH_ERROR_WEIGHT * getStretchError(image, ellipse);

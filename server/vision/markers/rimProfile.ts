import type {BallModel} from '@tailspan/core/markers/markerModels';
import {type Color, sampleColor} from '../media/rgbImage';
import {getDotProduct, getMean} from '../statistics';
import type {RgbImage} from '../types';
import {isSurfaceBoundary} from './ballColor';
import {type Ellipse, getPolarPoint, getRadiusAt, listAngles} from './ellipse';

const SECTOR_COUNT = 60;

/** The rays that a sector averages, as angles from its middle. */
const RAY_ANGLES = [-0.4, -0.2, 0, 0.2, 0.4].map(
  fraction => (fraction * 2 * Math.PI) / SECTOR_COUNT,
);

const REACH_STEPS = 12;
const BOUNDARY_TEST_STEPS = 6;

/** Each sample's distance outward from the outline, in steps. */
export const SAMPLE_POSITIONS = Array.from(
  {length: 2 * REACH_STEPS + 1},
  (_, index) => index - REACH_STEPS,
);

const DISPLAY_GAMMA = 2.4;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const DESATURATION = 0.25;

/** Keeps gamma encoding from amplifying the noise of nearly black pixels. */
const BLACK_OFFSET = 0.001;

/** The rows of the BT.601 matrix from RGB to YCbCr. */
const YCBCR_MATRIX = [
  [0.299, 0.587, 0.114],
  [-0.169, -0.331, 0.5],
  [0.5, -0.419, -0.081],
];

/** The colours across one sector of a rim. Each channel has a level for each of SAMPLE_POSITIONS. */
export interface RimProfile {
  angle: number;
  luma: number[];
  chroma: number[][];
}

/**
 * A ball's blue channel is near zero in sRGB, where gamma is steepest, so a rim that was
 * blurred in a wider gamut (Display P3, HDR) appears further in. Desaturating in linear light undoes that.
 */
const convertToWideGamut = (color: Color): number[] => {
  const linear = color.map(level => (level / 255) ** DISPLAY_GAMMA);
  const luminance = getDotProduct(LUMINANCE_WEIGHTS, linear);
  return linear.map(
    value =>
      255 *
      (value + DESATURATION * (luminance - value) + BLACK_OFFSET) **
        (1 / DISPLAY_GAMMA),
  );
};

const sampleSector = (
  image: RgbImage,
  ellipse: Ellipse,
  angle: number,
  stepPx: number,
): Color[] => {
  const rays = RAY_ANGLES.map(rayAngle => {
    const radius = getRadiusAt(ellipse, angle + rayAngle);
    return SAMPLE_POSITIONS.map(position =>
      sampleColor(
        image,
        getPolarPoint(
          ellipse.centre,
          angle + rayAngle,
          radius + position * stepPx,
        ),
      ),
    );
  });
  return SAMPLE_POSITIONS.map((_, index) => {
    const getChannelMean = (channel: number): number =>
      getMean(rays.map(colors => colors[index][channel]));
    return [getChannelMean(0), getChannelMean(1), getChannelMean(2)];
  });
};

/** Leaves out the sectors where the ball's colour does not end at the outline, such as under a finger. */
export const sampleRimProfiles = (
  image: RgbImage,
  model: BallModel,
  ellipse: Ellipse,
  stepPx: number,
): RimProfile[] =>
  listAngles(SECTOR_COUNT).flatMap(angle => {
    const colors = sampleSector(image, ellipse, angle, stepPx);
    const inside = colors[REACH_STEPS - BOUNDARY_TEST_STEPS];
    const outside = colors[REACH_STEPS + BOUNDARY_TEST_STEPS];
    if (!isSurfaceBoundary(model, inside, outside)) {
      return [];
    }
    const wideColors = colors.map(convertToWideGamut);
    const [luma, ...chroma] = YCBCR_MATRIX.map(weights =>
      wideColors.map(color => getDotProduct(weights, color)),
    );
    return {angle, luma, chroma};
  });

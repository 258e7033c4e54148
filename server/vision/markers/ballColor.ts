import type {BallModel} from '@tailspan/core/markers/markerModels';
import type {Color} from '../media/rgbImage';

/** The hues, in degrees, that a ball shows between warm evening light and blue shade. */
const HUE_RANGES: Record<BallModel, [min: number, max: number]> = {
  ball40: [17, 47],
  ball67: [54, 110],
};
const HUE_FALLOFF_DEGREES = 14;

/** Under 1, so that a yellow ball still stands out from skin, clay and red wood. */
const PANEL_WEIGHT = 0.6;

const MAX_OUTSIDE_RATIO = 0.8;
const SCORE_NOISE = 4;
const MIN_HIGH_CHROMA_SCORE = 30;

/** Keeps the noise of nearly black pixels out of the logarithm. */
const LOG_OFFSET = 30;

export const getBrightness = (color: Color): number =>
  color[0] + color[1] + color[2];

const getChroma = ([red, green, blue]: Color): number =>
  Math.max(red, green, blue) - Math.min(red, green, blue);

export const getSaturation = (color: Color): number =>
  getChroma(color) / Math.max(...color, 1);

/** The HSV hue from -60 (magenta) to 180 (cyan). Blues and grays give 180. */
const getHue = (red: number, green: number, blue: number): number => {
  const max = Math.max(red, green);
  if (blue >= max) {
    return 180;
  }
  const chroma = max - Math.min(red, green, blue);
  return red >= green
    ? (60 * (green - blue)) / chroma
    : 120 + (60 * (blue - red)) / chroma;
};

/** Returns 0 to 255: the colour's chroma, faded out as its hue leaves the ball's range. */
export const scoreBallColor = (
  model: BallModel,
  red: number,
  green: number,
  blue: number,
): number => {
  const hue = getHue(red, green, blue);
  const range = HUE_RANGES[model];
  const hueError = Math.max(range[0] - hue, hue - range[1], 0);
  return hueError >= HUE_FALLOFF_DEGREES
    ? 0
    : (Math.max(red, green) - blue) * (1 - hueError / HUE_FALLOFF_DEGREES);
};

/** Like scoreBallColor, but also counts the orange half of a two-tone tennis ball. */
export const scoreSurfaceColor = (
  model: BallModel,
  red: number,
  green: number,
  blue: number,
): number => {
  const isOrangePanel = model === 'ball67' && red > 1.5 * Math.max(green, blue);
  return isOrangePanel
    ? PANEL_WEIGHT * (red - Math.max(green, blue))
    : scoreBallColor(model, red, green, blue);
};

/** Distinguishes the ball's edge from its shading. Grass can have a tennis ball's chroma, but it is darker. */
export const isSurfaceBoundary = (
  model: BallModel,
  inside: Color,
  outside: Color,
): boolean => {
  const insideScore = scoreSurfaceColor(model, inside[0], inside[1], inside[2]);
  const outsideScore = scoreSurfaceColor(
    model,
    outside[0],
    outside[1],
    outside[2],
  );
  const hasLowerScore =
    outsideScore + SCORE_NOISE < MAX_OUTSIDE_RATIO * insideScore;
  const isDarker =
    getBrightness(outside) < MAX_OUTSIDE_RATIO * getBrightness(inside);
  return hasLowerScore || (isDarker && insideScore >= MIN_HIGH_CHROMA_SCORE);
};

/** Compares ratios, so that an edge on the ball's shaded side counts as much as one on its lit side. */
export const getColorContrast = (left: Color, right: Color): number => {
  let sum = 0;
  for (let channel = 0; channel < 3; channel++) {
    sum +=
      Math.log((left[channel] + LOG_OFFSET) / (right[channel] + LOG_OFFSET)) **
      2;
  }
  return Math.sqrt(sum);
};

import type {BallModel} from '@tailspan/core/markers/markerModels';
import sharp from 'sharp';
import {SCENE_HEIGHT, SCENE_WIDTH} from './drawing/drawGround';
import {drawBall} from './drawing/drawMarker';
import {
  type Coordinates,
  createRandom,
  pickRandom,
  type Random,
} from './drawing/svg';

const SKIN_COLORS = ['#f1c2a5', '#dfa07a', '#c68654', '#9a5f38', '#5f3a24'];

/** Two fingers of this width cover 72° of a rim, which is a fifth. */
const FINGER_WIDTH_RADII = 2 * Math.sin(Math.PI / 10);

export interface RenderedBall {
  jpeg: Buffer;
  diameterPx: number;
}

/** Draws two fingers that reach over a ball's rim, anywhere from side by side to opposite. */
const drawFingers = (
  [x, y]: Coordinates,
  radiusPx: number,
  random: Random,
): string => {
  const firstDegrees = random(0, 360);
  const color = pickRandom(random, SKIN_COLORS);
  const fingers = [firstDegrees, firstDegrees + random(38, 180)].map(
    degrees => {
      const shape = `x="${random(0.45, 0.62)}" y="${-FINGER_WIDTH_RADII / 2}" width="3" height="${FINGER_WIDTH_RADII}" rx="${FINGER_WIDTH_RADII / 2}" transform="rotate(${degrees})"`;
      return `<rect ${shape} fill="${color}"/><rect ${shape} fill="url(#finger)"/>`;
    },
  );
  return `<linearGradient id="finger" x2="0" y2="1"><stop stop-opacity="0.3"/><stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.45"/></linearGradient>
    <g transform="translate(${x} ${y}) scale(${radiusPx})">${fingers.join('')}</g>`;
};

export const addLensBlur = (deviationPx: number, markup: string): string =>
  `<filter id="lens" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${deviationPx}"/></filter>
    <g filter="url(#lens)">${markup}</g>`;

/** Draws SVG markup over a picture that is resized to a scene's size, and returns a JPEG file. */
export const drawOnPicture = (
  picture: string | Buffer,
  markup: string,
): Promise<Buffer> =>
  sharp(picture)
    .resize(SCENE_WIDTH, SCENE_HEIGHT)
    .composite([
      {
        input: Buffer.from(
          `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">${markup}</svg>`,
        ),
      },
    ])
    .jpeg({quality: 85})
    .toBuffer();

/** Renders a slightly blurred ball of a random size, position and lens, held in two fingers. */
export const renderHeldBall = async (
  background: string | Buffer,
  model: BallModel,
  seed: number,
): Promise<RenderedBall> => {
  const random = createRandom(seed);
  const centre: Coordinates = [random(350, 1700), random(300, 1250)];
  const radiusPx = random(32, 110);
  const jpeg = await drawOnPicture(
    background,
    addLensBlur(
      random(0.6, 1.3),
      drawBall(model, centre, radiusPx, random(1400, 2200)) +
        drawFingers(centre, radiusPx, random),
    ),
  );
  return {jpeg, diameterPx: 2 * radiusPx};
};

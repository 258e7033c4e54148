import type {BallModel} from '@tailspan/core/markers/markerModels';
import sharp from 'sharp';
import {BALL_COLORS, drawSphere} from './drawing/drawMarker';
import {
  type Coordinates,
  createRandom,
  type Random,
  repeatMarkup,
} from './drawing/svg';
import {addLensBlur, drawOnPicture, type RenderedBall} from './heldBall';

const SEAM_POINT_COUNT = 400;
const SHADE_SIZE_PX = 128;

const rotateCoordinates = ([x, y]: Coordinates, angle: number): Coordinates => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];

/** Draws the visible half of a tennis ball's seam on a unit circle, at a random orientation. */
const drawSeam = (random: Random): string => {
  const yaw = random(0, 2 * Math.PI);
  const pitch = Math.acos(random(-1, 1));
  const halfWidth = random(0.035, 0.075);
  const dots = repeatMarkup(SEAM_POINT_COUNT, index => {
    // This curve lies on the unit sphere.
    const angle = (2 * Math.PI * index) / SEAM_POINT_COUNT;
    const seamX = 0.72 * Math.cos(angle) + 0.28 * Math.cos(3 * angle);
    const seamY = 0.72 * Math.sin(angle) - 0.28 * Math.sin(3 * angle);
    const seamZ = 0.9 * Math.sin(2 * angle);
    const [x, yawedY] = rotateCoordinates([seamX, seamY], yaw);
    const [y, z] = rotateCoordinates([yawedY, seamZ], pitch);
    const degrees = (Math.atan2(y, x) * 180) / Math.PI;
    return z > 0
      ? `<ellipse cx="${Math.hypot(x, y)}" rx="${z * halfWidth}" ry="${halfWidth}" transform="rotate(${degrees})"/>`
      : '';
  });
  return `<g fill="#e4e8c0" transform="rotate(${random(0, 360)})">${dots}</g>`;
};

/** Draws the shade of a matte unit sphere, with the sun up to 63° from the camera. */
const drawShade = async (random: Random): Promise<string> => {
  const [sunZ, sunX] = rotateCoordinates([1, 0], random(0.2, 1.1));
  const maxOpacity = random(0.45, 0.8);
  const pixels = Buffer.alloc(4 * SHADE_SIZE_PX ** 2);
  for (let row = 0; row < SHADE_SIZE_PX; row++) {
    for (let column = 0; column < SHADE_SIZE_PX; column++) {
      const x = (2 * column + 1) / SHADE_SIZE_PX - 1;
      const y = (2 * row + 1) / SHADE_SIZE_PX - 1;
      const z = Math.sqrt(Math.max(0, 1 - x * x - y * y));
      const sunlight = Math.max(0, x * sunX + z * sunZ);
      pixels[4 * (row * SHADE_SIZE_PX + column) + 3] =
        255 * maxOpacity * (1 - sunlight);
    }
  }
  const png = await sharp(pixels, {
    raw: {width: SHADE_SIZE_PX, height: SHADE_SIZE_PX, channels: 4},
  })
    .png()
    .toBuffer();
  return `<image x="-1" y="-1" width="2" height="2" transform="rotate(${random(0, 360)})" href="data:image/png;base64,${png.toString('base64')}"/>`;
};

/** Renders a ball of a random size, position and lens, whose seam and shade can resemble its rim. */
export const renderSunlitBall = async (
  background: string | Buffer,
  model: BallModel,
  seed: number,
): Promise<RenderedBall> => {
  const random = createRandom(seed);
  const centre: Coordinates = [random(150, 1900), random(150, 1400)];
  const radiusPx = random(25, 70);
  const [, baseColor] = BALL_COLORS[model];
  const seam = model === 'ball67' ? drawSeam(random) : '';
  const faceMarkup = `<clipPath id="face"><circle r="1"/></clipPath>
    <g clip-path="url(#face)"><circle r="1" fill="${baseColor}"/>${seam}${await drawShade(random)}</g>`;
  const sphere = drawSphere(faceMarkup, centre, radiusPx, random(1400, 2200));
  const jpeg = await drawOnPicture(
    background,
    addLensBlur(random(0.6, 1.3), sphere),
  );
  return {jpeg, diameterPx: 2 * radiusPx};
};

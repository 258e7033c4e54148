import type {BallModel} from '@tailspan/core/markers/markerModels';
import sharp from 'sharp';
import {drawBall} from '../../../dev/samples/drawing/drawMarker';
import {drawOnPicture, renderHeldBall} from '../../../dev/samples/heldBall';
import {getSamplePath} from '../../../dev/samples/samplePath';
import {renderSunlitBall} from '../../../dev/samples/sunlitBall';
import {toRgbImage} from '../media/rgbImage';
import {detectBall} from './detectBall';
import type {MarkerDetection} from './markerDetection';

const BACKGROUND = getSamplePath('bass-no-marker.jpg');
const ORANGE = '#f77f16';
const ORANGE_BALL = drawBall('ball40', [1100, 1200], 50);

const findBall = async (markup: string, model: BallModel = 'ball40') =>
  detectBall(
    await toRgbImage(sharp(await drawOnPicture(BACKGROUND, markup))),
    model,
    40,
  );

const getSizeError = (ball: MarkerDetection | null, expectedPx: number) =>
  Math.abs(ball!.sizePx / expectedPx - 1);

describe.each<BallModel>(['ball40', 'ball67'])('%s', model => {
  test('is sized within 1%', async () => {
    const ball = await findBall(drawBall(model, [1100.3, 1200.6], 45.2), model);

    expect(getSizeError(ball, 90.4)).toBeLessThan(0.01);
  });

  test.each([1, 2])(
    'is sized within 1.5%% with fingers over a fifth of its rim (seed %d)',
    async seed => {
      const {jpeg, diameterPx} = await renderHeldBall(BACKGROUND, model, seed);

      const ball = await detectBall(await toRgbImage(sharp(jpeg)), model, 40);

      expect(getSizeError(ball, diameterPx)).toBeLessThan(0.015);
    },
  );
});

test('takes the minor axis of a ball that is stretched in a corner', async () => {
  const ball = await findBall(drawBall('ball40', [1850, 1350], 60));

  expect(getSizeError(ball, 120)).toBeLessThan(0.01);
});

test("sizes the whole ball when a shadow's edge crosses it", async () => {
  const ball = await findBall(
    `${ORANGE_BALL}<rect y="1205" width="2048" height="400" opacity="0.6"/>`,
  );

  expect(getSizeError(ball, 100)).toBeLessThan(0.01);
});

test.each([
  {seed: 35, innerEdge: 'its seam'},
  {seed: 173, innerEdge: 'the end of its lit side'},
])('sizes a tennis ball by its rim, not by $innerEdge', async ({seed}) => {
  const {jpeg, diameterPx} = await renderSunlitBall(BACKGROUND, 'ball67', seed);

  const ball = await detectBall(await toRgbImage(sharp(jpeg)), 'ball67', 67);

  expect(getSizeError(ball, diameterPx)).toBeLessThan(0.015);
});

test('takes the larger of two balls', async () => {
  const ball = await findBall(
    drawBall('ball40', [700, 1200], 25) + ORANGE_BALL,
  );

  expect(getSizeError(ball, 100)).toBeLessThan(0.01);
});

test('takes a larger ball in shade over a smaller one in full light', async () => {
  const ball = await findBall(
    `${ORANGE_BALL}<rect x="900" width="1148" height="1536" opacity="0.4"/>${drawBall('ball40', [700, 1200], 40)}`,
  );

  expect(getSizeError(ball, 100)).toBeLessThan(0.01);
});

test('finds a ball that only the smallest octave proposes', async () => {
  const ball = await findBall(drawBall('ball40', [1100, 1200], 9));

  expect(getSizeError(ball, 18)).toBeLessThan(0.05);
});

test('is less certain of a blurred ball', async () => {
  const sharpBall = (await findBall(ORANGE_BALL))!;
  const blurredBall = (await findBall(
    `<filter id="blur"><feGaussianBlur stdDeviation="3"/></filter><g filter="url(#blur)">${ORANGE_BALL}</g>`,
  ))!;

  expect(blurredBall.getScaleTolerance(blurredBall.centre)).toBeGreaterThan(
    2 * sharpBall.getScaleTolerance(sharpBall.centre),
  );
});

test.each([
  ['the other model of ball', drawBall('ball67', [1100, 1200], 50)],
  ['half a ball at the border', drawBall('ball40', [1100, 1536], 60)],
  [
    'an orange square',
    `<rect x="1000" y="1150" width="100" height="100" fill="${ORANGE}"/>`,
  ],
  [
    'an oval float',
    `<ellipse cx="1100" cy="1200" rx="70" ry="45" fill="${ORANGE}"/>`,
  ],
  [
    'an orange ring',
    `<circle cx="1100" cy="1200" r="50" fill="none" stroke="${ORANGE}" stroke-width="14"/>`,
  ],
])('does not take %s for the orange ball', async (_name, markup) => {
  expect(await findBall(markup)).toBeNull();
});

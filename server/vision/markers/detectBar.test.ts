import sharp from 'sharp';
import {drawBar} from '../../../dev/samples/drawing/drawMarker';
import {getDistance} from '../geometry';
import {sampleColor, toRgbImage} from '../media/rgbImage';
import type {Point, RgbImage} from '../types';
import {detectBar} from './detectBar';
import {loadTagDetector} from './tagDetector';

const WIDTH = 1000;
const HEIGHT = 750;
const PIXELS_PER_MM = 2;

// The ends of a 400 mm fish that lies above the bar.
const SNOUT = {x: 100, y: 250};
const TAIL = {x: 900, y: 250};

const placeBar = (y = 550, scale = PIXELS_PER_MM) =>
  `<g transform="translate(500 ${y}) scale(${scale})">${drawBar()}</g>`;

const renderScene = (markup: string) =>
  toRgbImage(
    sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" fill="#776"/>${markup}</svg>`,
      ),
    ).blur(0.8),
  );

/** A keystone about the image's centre; the opposite strength undoes it. */
const applyKeystone = ({x, y}: Point, strength: number): Point => {
  const divisor = 1 + strength * (y - HEIGHT / 2);
  return {
    x: WIDTH / 2 + (x - WIDTH / 2) / divisor,
    y: HEIGHT / 2 + (y - HEIGHT / 2) / divisor,
  };
};

const tiltImage = (image: RgbImage, strength: number): RgbImage => {
  const data = new Uint8Array(image.data.length);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      data.set(
        sampleColor(image, applyKeystone({x, y}, -strength)),
        (y * WIDTH + x) * 3,
      );
    }
  }
  return {...image, data};
};

const findBar = async (image: RgbImage, lengthMm = 250) =>
  detectBar(image, lengthMm, await loadTagDetector());

const measureLengthMm = async (
  image: RgbImage,
  ends = [SNOUT, TAIL],
  barLengthMm = 250,
) => {
  const bar = await findBar(image, barLengthMm);
  return bar && getDistance(bar.mapToPlane(ends[0]), bar.mapToPlane(ends[1]));
};

test('measures a distance beside the bar to half a millimetre', async () => {
  expect(await measureLengthMm(await renderScene(placeBar()))).toBeCloseTo(
    400,
    0,
  );
});

test('corrects the perspective of a camera tilted by about 25°', async () => {
  const strength = 0.0006;
  const image = tiltImage(await renderScene(placeBar()), strength);
  const ends = [SNOUT, TAIL].map(end => applyKeystone(end, strength));

  expect(await measureLengthMm(image, ends)).toBeCloseTo(400, 0);
});

test("scales by the product's own bar length", async () => {
  expect(
    await measureLengthMm(await renderScene(placeBar()), [SNOUT, TAIL], 125),
  ).toBeCloseTo(200, 0);
});

test('measures with a thumb over one tag', async () => {
  const thumb = '<circle cx="310" cy="550" r="55" fill="#d9a080"/>';

  expect(
    await measureLengthMm(await renderScene(placeBar() + thumb)),
  ).toBeCloseTo(400, 0);
});

test("measures with a shadow's edge across every tag", async () => {
  const shadow = '<path d="M0 535L1000 565V750H0z" opacity="0.65"/>';

  expect(
    await measureLengthMm(await renderScene(placeBar() + shadow)),
  ).toBeCloseTo(400, 0);
});

test('finds no bar when only one tag shows', async () => {
  const cover = '<rect x="240" y="480" width="350" height="140" fill="#456"/>';

  expect(await findBar(await renderScene(placeBar() + cover))).toBeNull();
});

test('finds no bar when two are in the frame', async () => {
  expect(
    await findBar(await renderScene(placeBar() + placeBar(200, 1.5))),
  ).toBeNull();
});

test('finds no bar when the strip was shortened between its tags', async () => {
  const movedEnd = `<clipPath id="end"><rect x="610" width="390" height="750"/></clipPath>
    <rect x="610" width="390" height="750" fill="#776"/>
    <g transform="translate(-24 0)" clip-path="url(#end)">${placeBar()}</g>`;

  expect(await findBar(await renderScene(placeBar() + movedEnd))).toBeNull();
});

test('is less certain of the scale farther from the bar', async () => {
  const bar = (await findBar(await renderScene(placeBar())))!;

  expect(bar.getScaleTolerance({x: 500, y: 50})).toBeGreaterThan(
    bar.getScaleTolerance({x: 500, y: 400}),
  );
});

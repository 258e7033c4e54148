import type {Sharp} from 'sharp';
import {getSamplePath} from '../../../dev/samples/samplePath';
import {getDistance, getPolylineLength} from '../geometry';
import {decodePhoto} from '../media/decodePhoto';
import {fromRgbImage, toRgbImage} from '../media/rgbImage';
import type {RgbImage} from '../types';
import {type FishDetector, loadFishDetector} from './fishDetector';

/** The drawn bass in bass-bar.jpg, in pixels. */
const SNOUT = {x: 253, y: 736};
const TAIL = {x: 1726, y: 560};
const LENGTH = 1482;

let detector: FishDetector;
let bassImage: RgbImage;

beforeAll(async () => {
  detector = await loadFishDetector({threadCount: 1});
  bassImage = await decodePhoto(getSamplePath('bass-bar.jpg'));
});

const detectInEditedImage = async (edit: (photo: Sharp) => Sharp) =>
  detector.detectFish(await toRgbImage(edit(fromRgbImage(bassImage))));

const detectInColumns = (left: number, right: number) =>
  detectInEditedImage(photo =>
    photo.extract({
      left,
      top: 0,
      width: right - left,
      height: bassImage.height,
    }),
  );

test('tells the snout from the tail', async () => {
  const fish = await detector.detectFish(bassImage);

  expect(getDistance(fish!.snout, SNOUT)).toBeLessThan(0.02 * LENGTH);
  expect(getDistance(fish!.tail, TAIL)).toBeLessThan(0.02 * LENGTH);
});

test.each([50, 180, 270])(
  'measures a fish rotated by %d degrees within 1%',
  async degrees => {
    const fish = await detectInEditedImage(photo => photo.rotate(degrees));

    expect(
      Math.abs(getPolylineLength(fish!.midline) / LENGTH - 1),
    ).toBeLessThan(0.01);
  },
);

test.each([
  [0, 0],
  [1100, 100],
  [700, 500],
  [1340, 1000],
])(
  'measures a fish that spans a fifth of the frame, at (%d, %d)',
  async (left, top) => {
    const fish = await detectInEditedImage(photo =>
      photo.resize(512).extend({
        left,
        right: 1340 - left,
        top,
        bottom: 1000 - top,
        background: 'slategray',
      }),
    );

    expect(
      Math.abs(getPolylineLength(fish!.midline) / (LENGTH / 4) - 1),
    ).toBeLessThan(0.02);
  },
);

test('measures one fish of a row of three', async () => {
  const strip = await fromRgbImage(bassImage)
    .extract({left: 0, top: 380, width: 2048, height: 512})
    .png()
    .toBuffer();

  const fish = await detectInEditedImage(photo =>
    photo.composite([{input: strip, tile: true, gravity: 'north'}]),
  );

  expect(Math.abs(getPolylineLength(fish!.midline) / LENGTH - 1)).toBeLessThan(
    0.02,
  );
});

test('accepts a fish that almost fills the frame', async () => {
  expect(await detectInColumns(200, 1800)).toMatchObject({isCutOff: false});
});

test('reports a snout outside the frame', async () => {
  expect(await detectInColumns(300, 2048)).toMatchObject({isCutOff: true});
});

test('reports a tail outside the frame', async () => {
  expect(await detectInColumns(0, 1690)).toMatchObject({isCutOff: true});
});

test('finds no fish in a picture of the marker alone', async () => {
  const fish = await detectInEditedImage(photo =>
    photo.extract({left: 500, top: 1020, width: 1000, height: 500}),
  );

  expect(fish).toBeNull();
});

test.each([
  [1, 1],
  [2048, 1],
])('finds no fish in a %d by %d image', async (width, height) => {
  expect(
    await detectInEditedImage(photo => photo.resize(width, height)),
  ).toBeNull();
});

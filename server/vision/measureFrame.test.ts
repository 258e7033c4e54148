import type {MarkerModel} from '@tailspan/core/markers/markerModels';
import {combineFrames} from './combineFrames';
import type {MarkerDetection} from './markers/markerDetection';
import {
  type FrameDetections,
  type MeasuredFrame,
  measureFrame,
} from './measureFrame';
import type {FishDetection} from './types';

const IMAGE = {data: new Uint8Array(1000 * 500 * 3), width: 1000, height: 500};

/** 800 px from snout to tail, and 1,000 px along its bend. */
const BENT_FISH: FishDetection = {
  snout: {x: 100, y: 400},
  tail: {x: 900, y: 400},
  midline: [
    {x: 100, y: 400},
    {x: 500, y: 100},
    {x: 900, y: 400},
  ],
  depthLine: [
    {x: 500, y: 0},
    {x: 500, y: 200},
  ],
  isCutOff: false,
  confidence: 1,
};

const createMarker = (mmPerPixel: number, sizePx = 80): MarkerDetection => ({
  centre: {x: 500, y: 450},
  sizePx,
  outline: [],
  mapToPlane: ({x, y}) => ({x: x * mmPerPixel, y: y * mmPerPixel}),
  getScaleTolerance: () => 0.005,
});

const measureScene = (
  overrides: Partial<FrameDetections> = {},
  model: MarkerModel = 'ball40',
) =>
  measureFrame(
    {image: IMAGE, marker: createMarker(0.5), fish: BENT_FISH, ...overrides},
    model,
  ) as MeasuredFrame;

const createFrames = (lengthsMm: number[]) =>
  lengthsMm.map(lengthMm =>
    measureScene({marker: createMarker(lengthMm / 1000)}),
  );

describe('measureFrame', () => {
  test('measures along the midline', () => {
    expect(measureScene()).toMatchObject({lengthMm: 500, depthMm: 100});
  });

  test.each([
    ['marker_not_found', {marker: null}],
    ['marker_not_found', {marker: null, fish: null}],
    ['marker_too_small', {marker: createMarker(0.5, 9)}],
    ['fish_not_found', {fish: null}],
    ['fish_not_in_frame', {fish: {...BENT_FISH, isCutOff: true}}],
    ['length_out_of_range', {marker: createMarker(0.049)}],
    ['length_out_of_range', {marker: createMarker(3.001)}],
  ])('fails with %s (%#)', (failReason, overrides) => {
    expect(measureScene(overrides)).toMatchObject({
      status: 'failed',
      failReason,
    });
  });

  test('gives a tennis ball a wider tolerance than a table-tennis ball', () => {
    expect(measureScene({}, 'ball67').toleranceMm).toBeGreaterThan(
      measureScene({}, 'ball40').toleranceMm,
    );
  });

  test('gives a close-up a wider relative tolerance', () => {
    const [near, far] = createFrames([200, 1000]);

    expect(near.toleranceMm / near.lengthMm).toBeGreaterThan(
      far.toleranceMm / far.lengthMm,
    );
  });
});

describe('combineFrames', () => {
  test('takes the median of the valid frames', () => {
    const frames = [
      ...createFrames([498, 640, 501]),
      measureScene({marker: null}),
    ];

    expect(combineFrames(frames)).toMatchObject({
      lengthMm: 501,
      depthMm: 100.2,
    });
  });

  test('widens the tolerance when frames disagree', () => {
    const steady = combineFrames(
      createFrames([499, 500, 501]),
    ) as MeasuredFrame;
    const unsteady = combineFrames(
      createFrames([480, 500, 520]),
    ) as MeasuredFrame;

    expect(unsteady.toleranceMm).toBeGreaterThan(steady.toleranceMm);
  });

  test('shows the sharpest of the frames near the median', () => {
    const frames = createFrames([470, 499, 500, 501, 530]);
    const sharpImage = {
      ...IMAGE,
      data: IMAGE.data.map((_, index) => (index % 2) * 255),
    };
    frames[3].image = sharpImage;

    expect(combineFrames(frames).image === sharpImage).toBe(true);
  });

  test('fails with the reason of most frames when none is valid', () => {
    const frames = [{fish: null}, {marker: null}, {fish: null}].map(overrides =>
      measureScene(overrides),
    );

    expect(combineFrames(frames)).toMatchObject({failReason: 'fish_not_found'});
  });
});

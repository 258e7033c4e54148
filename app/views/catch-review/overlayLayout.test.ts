import type {OverlayGeometry} from '@tailspan/core/measuring/overlayGeometry';
import {
  fitGeometryToFrame,
  getEndTicks,
  getLabelPositions,
} from './overlayLayout';

const LABEL_SIZE = {width: 100, height: 20};

const geometry: OverlayGeometry = {
  width: 1000,
  height: 500,
  midline: [
    {x: 0, y: 250},
    {x: 1000, y: 250},
  ],
  depthLine: [
    {x: 400, y: 350},
    {x: 400, y: 150},
  ],
  markerOutline: [{x: 0, y: 0}],
};

test('geometry is scaled and centred like a letterboxed picture', () => {
  expect(fitGeometryToFrame(geometry, {width: 100, height: 100})).toMatchObject(
    {
      midline: [
        {x: 0, y: 50},
        {x: 100, y: 50},
      ],
      markerOutline: [{x: 0, y: 25}],
    },
  );
});

test('an end tick is perpendicular to its line', () => {
  expect(getEndTicks(geometry.midline, 10)[1]).toEqual([
    {x: 1000, y: 245},
    {x: 1000, y: 255},
  ]);
});

test('labels are positioned above and below the body', () => {
  expect(getLabelPositions(geometry, LABEL_SIZE)).toEqual([
    {x: 350, y: 130},
    {x: 350, y: 350},
  ]);
});

test('labels stay inside the frame when the body fills it', () => {
  const positions = getLabelPositions(
    {
      ...geometry,
      depthLine: [
        {x: 0, y: 0},
        {x: 0, y: 500},
      ],
    },
    LABEL_SIZE,
  );
  expect(positions).toEqual([
    {x: 0, y: 0},
    {x: 0, y: 480},
  ]);
});

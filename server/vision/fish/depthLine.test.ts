import fc from 'fast-check';
import {getDistance, offsetPoint} from '../geometry';
import {findDepthLine} from './depthLine';

const SIZE = 121;
const CENTRE = {x: 60, y: 60};
const LENGTH = 100;

/** Measures a straight fish whose depth at each position from 0 to 1 is given by getDepth. */
const measureDepth = (getDepth: (position: number) => number, rotation = 0) => {
  const direction = {x: Math.cos(rotation), y: Math.sin(rotation)};
  const values = Float32Array.from({length: SIZE * SIZE}, (_, index) => {
    const x = (index % SIZE) - CENTRE.x;
    const y = Math.floor(index / SIZE) - CENTRE.y;
    const position = (x * direction.x + y * direction.y) / LENGTH + 0.5;
    const edgeDistance =
      getDepth(position) / 2 - Math.abs(y * direction.x - x * direction.y);
    return 1 / (1 + Math.exp(-2 * edgeDistance));
  });
  const midline = Array.from({length: 33}, (_, index) =>
    offsetPoint(CENTRE, direction, (index / 32 - 0.5) * LENGTH),
  );
  return getDistance(
    ...findDepthLine({values, width: SIZE, height: SIZE}, midline),
  );
};

const getBodyDepth = (position: number) =>
  Math.min(30, 35 * Math.sin(Math.PI * position));

describe('findDepthLine', () => {
  it('measures the deepest cross section at any rotation', () => {
    fc.assert(
      fc.property(
        fc.double({min: -Math.PI, max: Math.PI, noNaN: true}),
        rotation => {
          expect(measureDepth(getBodyDepth, rotation)).toBeCloseTo(30, 0);
        },
      ),
      {numRuns: 20},
    );
  });

  it('ignores a caudal fin that is deeper than the body', () => {
    const depth = measureDepth(position =>
      position > 0.8 ? 45 : getBodyDepth(position),
    );

    expect(depth).toBeCloseTo(30, 0);
  });
});

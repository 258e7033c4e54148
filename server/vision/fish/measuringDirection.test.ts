import fc from 'fast-check';
import {getMeasuringDirection} from './measuringDirection';

const POINT = {x: 300, y: 200};

test('is the outward direction when the camera faces the plane squarely', () => {
  const mapToPlane = ({x, y}) => ({x: -0.4 * y, y: 0.4 * x});

  const {x, y} = getMeasuringDirection(mapToPlane, POINT, {x: 0.6, y: 0.8});

  expect(x).toBeCloseTo(0.6);
  expect(y).toBeCloseTo(0.8);
});

test('gives equal extents to two tips that are level in a skewed plane', () => {
  fc.assert(
    fc.property(fc.double({min: -0.3, max: 0.3, noNaN: true}), shear => {
      const mapToPlane = ({x, y}) => ({x: x + shear * y, y: 1.2 * y});
      const tipToTip = {x: -100 * shear, y: 100};

      const {x, y} = getMeasuringDirection(mapToPlane, POINT, {x: 1, y: 0});

      expect(x * tipToTip.x + y * tipToTip.y).toBeCloseTo(0);
    }),
  );
});

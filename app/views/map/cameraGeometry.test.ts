import fc from 'fast-check';
import {fitCamera, isInView} from './cameraGeometry';

const SIZE = {width: 360, height: 500};

test('a fitted camera shows every position of a continent', () => {
  const position = fc.record({
    lat: fc.double({min: -60, max: 70, noNaN: true}),
    lon: fc.double({min: -170, max: -30, noNaN: true}),
  });
  fc.assert(
    fc.property(fc.array(position, {minLength: 1}), positions => {
      const camera = fitCamera(positions, SIZE);
      expect(positions.filter(item => !isInView(item, camera, SIZE))).toEqual(
        [],
      );
    }),
  );
});

test('one position is shown at street level', () => {
  expect(fitCamera([{lat: 45, lon: -111}], SIZE)).toEqual({
    center: {lat: expect.closeTo(45, 6), lon: expect.closeTo(-111, 6)},
    zoom: 16,
  });
});

test('positions on both sides of the antimeridian are fitted closely', () => {
  const camera = fitCamera(
    [
      {lat: -17, lon: 179.8},
      {lat: -17, lon: -179.9},
    ],
    SIZE,
  );

  expect(camera.center.lon).toBeCloseTo(179.95);
  expect(camera.zoom).toBeGreaterThan(9);
});

import {getTilt, getUprightRotationDegrees} from './tilt';

const GRAVITY = 9.81;
const TEN_DEGREES = (10 * Math.PI) / 180;
const MINOR_COMPONENT = GRAVITY * Math.sin(TEN_DEGREES);
const MAJOR_COMPONENT = GRAVITY * Math.cos(TEN_DEGREES);

test.each([
  ['flat', {x: 0, y: 0, z: -GRAVITY}, 0],
  ['upright', {x: 0, y: -GRAVITY, z: 0}, 0],
  ['upright and rolled', {x: MINOR_COMPONENT, y: -MAJOR_COMPONENT, z: 0}, 0],
  ['nearly flat', {x: MINOR_COMPONENT, y: 0, z: -MAJOR_COMPONENT}, 10],
  ['nearly upright', {x: 0, y: -MAJOR_COMPONENT, z: -MINOR_COMPONENT}, 10],
])('the tilt of a phone that is %s', (_pose, gravity, expectedDegrees) => {
  const {x, y} = getTilt(gravity)!;
  expect(Math.hypot(x, y)).toBeCloseTo(expectedDegrees);
});

test('the tilt points left when the right edge is lower', () => {
  expect(
    getTilt({x: MINOR_COMPONENT, y: 0, z: -MAJOR_COMPONENT})!.x,
  ).toBeLessThan(0);
});

test('there is no tilt without a sensor reading', () => {
  expect(getTilt({x: 0, y: 0, z: 0})).toBeNull();
});

test('content rotates clockwise when the left edge points at the ground', () => {
  expect(getUprightRotationDegrees({x: -GRAVITY, y: 0, z: 0})).toBe(90);
});

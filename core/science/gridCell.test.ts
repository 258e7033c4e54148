import fc from 'fast-check';
import {getDistanceM} from '../trips/coordinates';
import {
  getCellBounds,
  getCellCenter,
  getCellRadiusM,
  getGridCell,
} from './gridCell';

const coordinates = fc.record({
  lat: fc.double({min: -90, max: 90, maxExcluded: true, noNaN: true}),
  lon: fc.double({min: -180, max: 180, maxExcluded: true, noNaN: true}),
});

const typedCoordinates = fc.record({
  lat: fc.integer({min: -90_000, max: 89_999}).map(value => value / 1000),
  lon: fc.integer({min: -180_000, max: 179_999}).map(value => value / 1000),
});

const anyCoordinates = fc.oneof(coordinates, typedCoordinates);

test.each([
  ['north-west', 45.0123, -93.4567, '45.0,-93.5'],
  ['north-east', 59.37, 18.09, '59.3,18.0'],
  ['south-west', -41.13, -71.31, '-41.2,-71.4'],
  ['south-east', -33.87, 151.21, '-33.9,151.2'],
  ['just north-east of the origin', 0.01, 0.01, '0.0,0.0'],
  ['just south-west of the origin', -0.01, -0.01, '-0.1,-0.1'],
  ['negative zero', -0, -0, '0.0,0.0'],
  ['the north pole', 90, 0, '89.9,0.0'],
  ['the south pole', -90, 0, '-90.0,0.0'],
  ['the antimeridian as 180', -16.8, 180, '-16.8,-180.0'],
  ['the antimeridian as -180', -16.8, -180, '-16.8,-180.0'],
])('%s: %d, %d is in cell %s', (_name, lat, lon, expected) => {
  expect(getGridCell({lat, lon})).toBe(expected);
});

describe('every edge', () => {
  const edges = Array.from({length: 3599}, (_, index) =>
    ((index - 1799) / 10).toFixed(1),
  );

  test('belongs to the cell that starts there', () => {
    const cells = edges.map(edge => getGridCell({lat: 0, lon: Number(edge)}));

    expect(cells).toEqual(edges.map(edge => `0.0,${edge}`));
  });

  test('ends the cell of a value one rounding error below it', () => {
    const eastEdges = edges.map(Number).map(edge => {
      const lon =
        edge - (Math.abs(edge) * Number.EPSILON * 0.6 || Number.MIN_VALUE);
      return getCellBounds(getGridCell({lat: 0, lon})).east;
    });

    expect(eastEdges).toEqual(edges.map(Number));
  });
});

test('a cell contains its point', () => {
  fc.assert(
    fc.property(anyCoordinates, ({lat, lon}) => {
      const {south, north, west, east} = getCellBounds(getGridCell({lat, lon}));
      return south <= lat && lat < north && west <= lon && lon < east;
    }),
  );
});

test('a point is within the radius of its cell', () => {
  fc.assert(
    fc.property(anyCoordinates, point => {
      const cell = getGridCell(point);
      return (
        getDistanceM(getCellCenter(cell), point) <= getCellRadiusM(cell) + 0.001
      );
    }),
  );
});

test('the center of a cell has no floating-point residue', () => {
  expect(getCellCenter('-0.3,151.2')).toEqual({lat: -0.25, lon: 151.25});
});

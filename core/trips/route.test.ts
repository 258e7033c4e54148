import {createSampleTrip} from '../../dev/replay/sampleTrip';
import {getDistanceM} from './coordinates';
import {
  decodeRoute,
  encodeRoute,
  extendRoute,
  MAX_ROUTE_POINT_COUNT,
} from './route';
import type {TripPoint} from './trip';

const {points} = createSampleTrip({durationSeconds: 3 * 3600});

test('a long route is encoded with a bounded number of points', () => {
  expect(decodeRoute(encodeRoute(points)).flat().length).toBeLessThanOrEqual(
    MAX_ROUTE_POINT_COUNT,
  );
});

test('an encoded route keeps both of its ends to a meter', () => {
  const [segment] = decodeRoute(encodeRoute(points));

  expect(getDistanceM(segment[0], points[0])).toBeLessThan(1);
  expect(getDistanceM(segment.at(-1)!, points.at(-1)!)).toBeLessThan(1);
});

test('each segment is a line of its own', () => {
  expect(
    encodeRoute(
      points.map((point, index) => ({...point, segment: index < 100 ? 0 : 1})),
    ),
  ).toHaveLength(2);
});

test('a live route stays bounded as points arrive', () => {
  const route = points.reduce<TripPoint[]>(
    (previousRoute, point) => extendRoute(previousRoute, [point]),
    [],
  );

  expect(route.length).toBeLessThanOrEqual(2 * MAX_ROUTE_POINT_COUNT);
  expect([route[0], route.at(-1)]).toEqual([points[0], points.at(-1)]);
});

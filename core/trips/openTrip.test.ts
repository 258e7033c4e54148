import fc from 'fast-check';
import {createSampleTrip} from '../../dev/replay/sampleTrip';
import {
  changeTripState,
  createOpenTrip,
  endTrip,
  getDurationMs,
} from './openTrip';
import {tripUploadSchema} from './tripSchemas';

const trip = createOpenTrip('id', 10_000, 0);

test('the duration leaves out a pause', () => {
  const resumedTrip = changeTripState(
    changeTripState(trip, 'paused', 13_000),
    'active',
    50_000,
  );

  expect(getDurationMs(resumedTrip, 52_000)).toBe(5000);
});

test('a clock that was set back gives no negative duration', () => {
  expect(endTrip(trip, [], 0)).toMatchObject({
    durationMs: 0,
    endedAt: trip.startedAt,
  });
});

test('the elevation profile follows the altitude from start to end', () => {
  const {points} = createSampleTrip();
  const {elevationProfileM} = endTrip(trip, points, 20_000);

  expect(elevationProfileM[0]).toBeCloseTo(points[0].altM!, -0.5);
  expect(Math.max(...elevationProfileM)).toBeCloseTo(1525, -0.5);
  expect(elevationProfileM.at(-1)).toBeCloseTo(points.at(-1)!.altM!, -0.5);
});

test('the server accepts the summary of any list of points', () => {
  const position = fc.record({
    lat: fc.double({min: -90, max: 90, noNaN: true}),
    lon: fc.double({min: -180, max: 180, noNaN: true}),
    altM: fc.option(fc.integer({min: -400, max: 9000})),
  });
  fc.assert(
    fc.property(
      fc.array(position, {maxLength: 700, size: 'max'}),
      fc.integer({min: 1, max: 9}),
      (positions, segmentLength) => {
        const points = positions.map((fields, index) => ({
          ...fields,
          t: index * 1000,
          segment: Math.floor(index / segmentLength),
        }));
        expect(() =>
          tripUploadSchema.validateSync(endTrip(trip, points, 20_000)),
        ).not.toThrow();
      },
    ),
    {numRuns: 30},
  );
});

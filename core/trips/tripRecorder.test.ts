import fc from 'fast-check';
import {replayFixes} from '../../dev/replay/replayFixes';
import {simulateTrack, type TrackOptions} from '../../dev/replay/simulateTrack';
import {displaceFixes, TRACK_SCENARIOS} from '../../dev/replay/trackScenarios';
import {getDistanceM} from './coordinates';
import {splitSegments} from './route';
import {TrackStatistics} from './trackStatistics';
import {TripRecorder} from './tripRecorder';

const simulateWalk = (options: Partial<TrackOptions> = {}) =>
  simulateTrack({
    getPosition: seconds => ({eastM: 0, northM: 1.25 * seconds}),
    durationSeconds: 160,
    errorM: 0,
    ...options,
  });

const simulateSlope = (getHeightM: (distanceM: number) => number) =>
  simulateWalk({
    getPosition: northM => ({eastM: 0, northM, heightM: getHeightM(northM)}),
    durationSeconds: 1000,
  });

describe('on noisy tracks', () => {
  test.each(TRACK_SCENARIOS)(
    '$total of $name is within $toleranceM m of $expectedM m',
    ({createFixes, total, expectedM, toleranceM}) => {
      const missedTotals = [1, 2, 3, 4, 5]
        .map(seed => replayFixes(createFixes(seed))[total])
        .filter(totalM => !(Math.abs(totalM - expectedM) < toleranceM));

      // Altitude drift puts up to 5% of the tracks outside their tolerance.
      expect(missedTotals.length).toBeLessThanOrEqual(
        total === 'elevationGainM' ? 1 : 0,
      );
    },
  );
});

describe('points', () => {
  test('a walk under way gives a point about every 10 m', () => {
    const {points} = replayFixes(simulateWalk());
    const stepsM = points
      .slice(3, -1)
      .map((point, index) => getDistanceM(points[index + 2], point));

    expect(Math.min(...stepsM)).toBeGreaterThan(9.8);
    expect(Math.max(...stepsM)).toBeLessThan(11.5);
  });

  test('standing still repeats one position every 15 s', () => {
    const {points} = replayFixes(
      simulateTrack({
        getPosition: () => ({eastM: 0, northM: 0}),
        durationSeconds: 60,
      }),
    );

    expect(points).toEqual(
      [0, 1, 2, 3, 4].map(index => ({
        ...points[0],
        t: points[0].t + index * 15_000,
      })),
    );
  });

  test('a walk across the antimeridian has its true length', () => {
    const fixes = simulateWalk({
      origin: {lat: -16.8, lon: 179.999},
      getPosition: seconds => ({eastM: 1.25 * seconds, northM: 0}),
    });

    expect(replayFixes(fixes).distanceM).toBeCloseTo(200, -1);
  });

  test('the stored points reproduce the live totals', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.double({min: 0, max: 30, noNaN: true}),
        (seed, speedMps) => {
          const {points, ...totals} = replayFixes(
            simulateTrack({
              seed,
              durationSeconds: 300,
              getPosition: seconds => ({
                eastM: seconds * speedMps,
                northM: 0,
                heightM: seconds / 9,
              }),
            }),
          );
          expect(new TrackStatistics(points).getTotals()).toEqual(totals);
        },
      ),
      {numRuns: 25},
    );
  });
});

describe('bad fixes', () => {
  test.each([
    ['at 0,0', {lat: 0, lon: 0}],
    ['with an accuracy of 100 m', {accuracyM: 100}],
    ['with a negative accuracy', {accuracyM: -1}],
    ['without a latitude', {lat: NaN}],
  ])('fixes %s give no point', (_name, fields) => {
    expect(
      replayFixes(simulateWalk().map(fix => ({...fix, ...fields}))).points,
    ).toEqual([]);
  });

  test('a stale fix is ignored', () => {
    const fixes = simulateWalk();

    expect(replayFixes([...fixes, fixes[140]])).toEqual(replayFixes(fixes));
  });

  test('one 500 m outlier adds no distance, at any index', () => {
    const fixes = simulateWalk();
    fixes.forEach((_fix, startIndex) => {
      expect(
        Math.abs(
          replayFixes(displaceFixes(fixes, {startIndex})).distanceM - 200,
        ),
      ).toBeLessThan(6);
    });
  });

  test.each([
    ['a 40 m spike', {eastM: 40}],
    ['20 consecutive outliers', {fixCount: 20}],
    ['a minute of outliers', {fixCount: 60}],
  ])('%s adds no distance', (_name, displacement) => {
    const {distanceM} = replayFixes(
      displaceFixes(simulateWalk(), {startIndex: 50, ...displacement}),
    );

    expect(Math.abs(distanceM - 200)).toBeLessThan(10);
  });
});

describe('segments', () => {
  const firstWalk = simulateWalk();
  const simulateSecondWalk = (gapSeconds: number) =>
    simulateWalk({
      startTime: firstWalk.at(-1)!.t + gapSeconds * 1000,
      getPosition: seconds => ({
        eastM: 0,
        northM: 300 + 1.25 * seconds,
        heightM: 50,
      }),
    });

  test('a pause adds no distance or climb', () => {
    const recorder = new TripRecorder();
    for (const fixes of [firstWalk, simulateSecondWalk(60)]) {
      fixes.forEach(fix => recorder.addFix(fix));
      recorder.endSegment();
    }

    expect(recorder.getTotals()).toEqual({
      distanceM: expect.closeTo(400, -1),
      elevationGainM: 0,
    });
  });

  test('a minute without signal is bridged by a straight line', () => {
    expect(
      replayFixes([...firstWalk, ...simulateSecondWalk(60)]).distanceM,
    ).toBeCloseTo(500, -1);
  });

  test('an hour without signal starts a new segment', () => {
    expect(
      splitSegments(
        replayFixes([...firstWalk, ...simulateSecondWalk(3600)]).points,
      ),
    ).toHaveLength(2);
  });
});

describe('elevation gain', () => {
  test('a hill of 1 m steps counts in full', () => {
    expect(
      replayFixes(simulateSlope(distanceM => Math.round(distanceM / 25)))
        .elevationGainM,
    ).toBeCloseTo(40, 0);
  });

  test('rises of under 3 m count for nothing', () => {
    expect(
      replayFixes(
        simulateSlope(distanceM => 2.9 * Math.sin(distanceM / 150) ** 2),
      ).elevationGainM,
    ).toBe(0);
  });

  test('a descent counts for nothing', () => {
    expect(
      replayFixes(simulateSlope(distanceM => -distanceM / 10)).elevationGainM,
    ).toBe(0);
  });

  test('fixes without an altitude are not a descent to sea level', () => {
    const fixes = simulateSlope(() => 0).map((fix, index) =>
      index > 300 && index < 600 ? {...fix, altM: null} : fix,
    );

    expect(replayFixes(fixes).elevationGainM).toBe(0);
  });
});

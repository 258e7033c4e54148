import {applyOffset} from '@tailspan/core/trips/coordinates';
import type {LocationFix} from '@tailspan/core/trips/locationFix';
import type {TripTotals} from '@tailspan/core/trips/trip';
import {simulateTrack, TrackOptions, TruePosition} from './simulateTrack';

export interface TrackScenario {
  name: string;
  createFixes: (seed: number) => LocationFix[];
  total: keyof TripTotals;
  expectedM: number;
  toleranceM: number;
}

type Path = (distanceM: number) => TruePosition;

const followLine: Path = distanceM => ({
  eastM: 0.6 * distanceM,
  northM: 0.8 * distanceM,
});

const createCircle =
  (radiusM: number): Path =>
  distanceM => ({
    eastM: radiusM * Math.cos(distanceM / radiusM),
    northM: radiusM * Math.sin(distanceM / radiusM),
  });

/** Semicircles of alternating direction. */
const createMeander =
  (radiusM: number): Path =>
  distanceM => {
    const angle = distanceM / radiusM;
    return {
      eastM: radiusM * Math.sin(angle),
      northM:
        radiusM * (2 * Math.floor(angle / Math.PI) - Math.cos(angle % Math.PI)),
    };
  };

/** The part of value that falls in the first activeLength of each period. */
const sumActiveLength = (value: number, period: number, activeLength: number) =>
  Math.floor(value / period) * activeLength +
  Math.min(value % period, activeLength);

const followRightAngles: Path = distanceM => {
  const eastM = sumActiveLength(distanceM, 200, 100);
  return {eastM, northM: distanceM - eastM};
};

const createHill =
  (getHeightM: (fraction: number) => number): Path =>
  distanceM => ({
    ...followLine(distanceM),
    heightM: getHeightM(distanceM / 2000),
  });

const travelPath =
  (
    path: Path,
    lengthM: number,
    speedMps: number,
    options?: Partial<TrackOptions>,
  ) =>
  (seed: number) =>
    simulateTrack({
      getPosition: seconds => path(seconds * speedMps),
      durationSeconds: lengthM / speedMps,
      seed,
      ...options,
    });

const walkPath = (path: Path, options?: Partial<TrackOptions>) =>
  travelPath(path, 2000, 1.4, options);

const standStill = travelPath(() => followLine(0), 3600, 1);

/** Moves fixCount fixes from startIndex east by eastM. */
export const displaceFixes = (
  fixes: LocationFix[],
  {
    startIndex,
    fixCount = 1,
    eastM = 500,
  }: {startIndex: number; fixCount?: number; eastM?: number},
): LocationFix[] =>
  fixes.map((fix, index) =>
    index >= startIndex && index < startIndex + fixCount
      ? {...fix, ...applyOffset(fix, {eastM, northM: 0})}
      : fix,
  );

type ScenarioRow = [
  name: string,
  createFixes: TrackScenario['createFixes'],
  expectedM: number,
  toleranceM: number,
];

const DISTANCE_ROWS: ScenarioRow[] = [
  ['an hour standing still', standStill, 0, 30],
  ['a 2 km walk', walkPath(followLine), 2000, 60],
  [
    'a 2 km walk with a 500 m outlier',
    seed => displaceFixes(walkPath(followLine)(seed), {startIndex: 700}),
    2000,
    60,
  ],
  ['an hour floating at 0.3 m/s', travelPath(followLine, 1080, 0.3), 1080, 54],
  [
    'an hour floating through 40 m bends',
    travelPath(createMeander(40), 1080, 0.3),
    1080,
    54,
  ],
  ['an hour drifting at 0.1 m/s', travelPath(followLine, 360, 0.1), 360, 36],
  [
    'a 2 km walk with a right angle every 100 m',
    walkPath(followRightAngles),
    2000,
    60,
  ],
  ['a 2 km walk through 15 m bends', walkPath(createMeander(15)), 2000, 80],
  [
    'a 2 km walk with a fix every 10 s',
    walkPath(followLine, {intervalSeconds: 10}),
    2000,
    60,
  ],
  [
    'a 2 km walk with 4 fixes a second',
    walkPath(followLine, {intervalSeconds: 0.25}),
    2000,
    60,
  ],
  [
    'a 2 km walk with 6 m of error under trees',
    walkPath(followLine, {errorM: 6, accuracyM: 20}),
    2000,
    100,
  ],
  [
    '20 walks of 50 m with 5-minute stops',
    travelPath(
      seconds => followLine(sumActiveLength(seconds, 350, 50)),
      7000,
      1,
    ),
    1000,
    50,
  ],
  [
    'a boat circling at 30 m/s',
    travelPath(createCircle(300), 18_000, 30),
    18_000,
    180,
  ],
];

const ELEVATION_ROWS: ScenarioRow[] = [
  ['an hour standing still', standStill, 0, 10],
  ['an hour floating on a lake', travelPath(followLine, 1080, 0.3), 0, 10],
  ['a level 2 km walk', walkPath(followLine), 0, 10],
  [
    'a 60 m hill, up and down',
    walkPath(createHill(fraction => 60 * Math.sin(Math.PI * fraction) ** 2)),
    60,
    6,
  ],
  [
    'a steady 60 m ascent',
    walkPath(createHill(fraction => 60 * fraction)),
    60,
    6,
  ],
];

const createScenarios = (total: keyof TripTotals, rows: ScenarioRow[]) =>
  rows.map(([name, createFixes, expectedM, toleranceM]) => ({
    name,
    createFixes,
    total,
    expectedM,
    toleranceM,
  }));

export const TRACK_SCENARIOS: TrackScenario[] = [
  ...createScenarios('distanceM', DISTANCE_ROWS),
  ...createScenarios('elevationGainM', ELEVATION_ROWS),
];

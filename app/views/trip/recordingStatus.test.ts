import {createOpenTrip} from '@tailspan/core/trips/openTrip';
import {getRecordingStatus, isSignalLost} from './recordingStatus';

const createLiveTrip = (latestFix: object): any => ({
  trip: createOpenTrip('id', 0, 0),
  access: 'background',
  route: [],
  latestFix,
});

test.each([
  ['recording', {t: 29_000, accuracyM: 8}],
  ['weakSignal', {t: 29_000, accuracyM: 65}],
  ['searching', {t: 0, accuracyM: 8}],
])('the status is %s after the fix %j', (expectedStatus, fix) => {
  expect(getRecordingStatus(createLiveTrip(fix), 30_000)).toBe(expectedStatus);
});

test('the signal counts as lost after a minute without a point', () => {
  const liveTrip = createLiveTrip({t: 0, accuracyM: 8});

  expect([59_000, 61_000].map(now => isSignalLost(liveTrip, now))).toEqual([
    false,
    true,
  ]);
});

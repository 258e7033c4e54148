import type {LocationFix} from '@tailspan/core/trips/locationFix';
import {defer, Subject} from 'rxjs';
import {shareFixStream} from './fixStream';

let platformFixes: Subject<LocationFix>;
let stream: ReturnType<typeof shareFixStream>;

const emitFix = (fields: Partial<LocationFix> = {}) =>
  platformFixes.next({
    t: Date.now(),
    lat: 45,
    lon: -111,
    altM: null,
    accuracyM: 5,
    ...fields,
  });

beforeEach(() => {
  jest.useFakeTimers();
  stream = shareFixStream(defer(() => (platformFixes = new Subject())));
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['stale', {t: 0}],
  ['at 0,0', {lat: 0, lon: 0}],
  ['accurate to 3 km', {accuracyM: 3000}],
])('the current fix is null when the only fix is %s', async (_name, fields) => {
  const currentFix = stream.getCurrentFix();
  emitFix(fields);
  jest.advanceTimersByTime(20_000);

  expect(await currentFix).toBeNull();
});

test('the current fix waits past a coarse fix for an accurate one', async () => {
  const currentFix = stream.getCurrentFix();
  emitFix({accuracyM: 200});
  emitFix({accuracyM: 9});

  expect(await currentFix).toMatchObject({accuracyM: 9});
});

test('the current fix is the best coarse one at the timeout', async () => {
  const currentFix = stream.getCurrentFix();
  [200, 80, 150].forEach(accuracyM => emitFix({accuracyM}));
  jest.advanceTimersByTime(20_000);

  expect(await currentFix).toMatchObject({accuracyM: 80});
});

test('a running watch answers for the current fix at once', async () => {
  stream.watchFixes(() => {});
  emitFix({lat: 46});

  expect(await stream.getCurrentFix()).toMatchObject({lat: 46});
});

test('the last fix of a watch that lost its signal is not reused', async () => {
  stream.watchFixes(() => {});
  emitFix();
  jest.advanceTimersByTime(60_000);

  const currentFix = stream.getCurrentFix();
  jest.advanceTimersByTime(20_000);

  expect(await currentFix).toBeNull();
});

test.each([-300_000, 300_000])(
  'live fixes that are %i ms off the phone clock are restamped',
  async skewMs => {
    const currentFix = stream.getCurrentFix();
    emitFix({t: Date.now() + skewMs});
    jest.advanceTimersByTime(1000);
    emitFix({t: Date.now() + skewMs});

    expect(await currentFix).toMatchObject({t: Date.now()});
  },
);

test('a burst of old fixes is not taken for a wrong clock', () => {
  const listener = jest.fn();
  stream.watchFixes(listener);
  [60_000, 59_000, 58_000].forEach(ageMs => emitFix({t: Date.now() - ageMs}));

  expect(listener).not.toHaveBeenCalled();
});

test('a watch recovers from an error', () => {
  const listener = jest.fn();
  stream.watchFixes(listener);
  platformFixes.error(new Error('Location is off'));
  jest.advanceTimersByTime(5000);
  emitFix();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the platform watch ends with its last listener', () => {
  stream.watchFixes(() => {})();

  expect(platformFixes.observed).toBe(false);
});

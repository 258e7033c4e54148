import {getBackoffMs} from './backoff';

test('backs off for 30 s, 2 min, 10 min and then hourly', () => {
  const delaysInSeconds = [1, 2, 3, 4, 5, 500].map(
    failureCount => getBackoffMs(failureCount) / 1000,
  );
  expect(delaysInSeconds).toEqual([30, 120, 600, 3600, 3600, 3600]);
});

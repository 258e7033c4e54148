import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls until getValue returns a truthy value, and returns that value. */
export const waitUntil = async <TValue>(
  getValue: () => TValue | Promise<TValue>,
  timeoutMs = 30_000,
): Promise<Exclude<NonNullable<TValue>, false>> => {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value as Exclude<NonNullable<TValue>, false>;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`);
};

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

export const MAX_BACKOFF_MS = 60 * MINUTE_MS;

const BACKOFF_STEPS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

/** Returns the delay before the next attempt; failureCount is at least 1. */
export const getBackoffMs = (failureCount: number): number =>
  BACKOFF_STEPS_MS[failureCount - 1] ?? MAX_BACKOFF_MS;

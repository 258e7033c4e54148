import type {RateLimit} from '../../rate-limits/rateLimiter.service';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const HOURLY_CODES_PER_NUMBER: RateLimit = {
  name: 'phone-code-number-hourly',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
};

// With five tries a code, this bounds guessing to 50 of a million codes a day.
export const DAILY_CODES_PER_NUMBER: RateLimit = {
  name: 'phone-code-number-daily',
  maxCount: 10,
  windowSeconds: DAY_SECONDS,
};

export const CODES_PER_CALLER: RateLimit = {
  name: 'phone-code-caller',
  maxCount: 30,
  windowSeconds: HOUR_SECONDS,
};

// Linking is the only way to send an SMS to an arbitrary number.
export const LINK_CODES_PER_ACCOUNT: RateLimit = {
  name: 'phone-code-account',
  maxCount: 10,
  windowSeconds: DAY_SECONDS,
};

export type CancelTimer = () => void;

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
  /** Returns the current offset of local time; east of UTC is positive. */
  getUtcOffsetMinutes(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

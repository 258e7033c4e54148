import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the remaining seconds. It reads the clock, because timers stop while the app is in the background. */
export const useCountdown = (durationSeconds: number): number => {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - startTime) / 1000);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
};

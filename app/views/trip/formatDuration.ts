const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats a duration as a stopwatch does: `h:mm:ss`. */
export const formatDuration = (durationMs: number): string => {
  const seconds = Math.floor(durationMs / 1000);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}:${padToTwoDigits(seconds % 60)}`;
};

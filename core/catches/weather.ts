const AUTOMATIC_LOOKUP_WINDOW_MS = 60 * 60 * 1000;

export type WeatherDescription =
  | 'clear'
  | 'partly_cloudy'
  | 'overcast'
  | 'fog'
  | 'drizzle'
  | 'rain'
  | 'showers'
  | 'snow'
  | 'thunderstorm';

export interface Weather {
  tempC: number;
  /** At mean sea level. */
  pressureHpa: number;
  windMs: number;
  description: WeatherDescription;
}

/** True when the upload follows the capture by at most an hour; both times are from one clock. */
export const isWeatherLookupAutomatic = (
  capturedAt: string,
  uploadedAt: string,
): boolean =>
  Date.parse(uploadedAt) - Date.parse(capturedAt) <= AUTOMATIC_LOOKUP_WINDOW_MS;

/** Rounds to 0.1° (about 11 km), so that the weather server never receives exact coordinates. */
export const roundWeatherCoordinate = (degrees: number): number =>
  Math.round(degrees * 10) / 10;

import type {WeatherDescription} from '@tailspan/core/catches/weather';

/** The highest WMO weather code of each description, ascending. */
const DESCRIPTION_RANGES: Array<[number, WeatherDescription]> = [
  [1, 'clear'],
  [2, 'partly_cloudy'],
  [3, 'overcast'],
  [48, 'fog'],
  [57, 'drizzle'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'showers'],
  [86, 'snow'],
];

export const describeWeatherCode = (wmoCode: number): WeatherDescription =>
  DESCRIPTION_RANGES.find(([highestCode]) => wmoCode <= highestCode)?.[1] ??
  'thunderstorm';

import type {MeasuredFish} from '@tailspan/core/catches/catchRules';
import type {Weather} from '@tailspan/core/catches/weather';

export const CANNED_WEATHER: Weather = {
  tempC: 17.5,
  pressureHpa: 1016,
  windMs: 3.2,
  description: 'partly_cloudy',
};

/** A 500 mm fish lying across the middle of a picture of the given size. */
export const createCannedFish = (
  {width, height}: {width: number; height: number},
  confidence: number,
): MeasuredFish => {
  const getPoint = (x: number, y: number) => ({x: x * width, y: y * height});
  return {
    lengthMm: 500,
    toleranceMm: 10,
    depthMm: 122,
    species: [
      {code: 'largemouth-bass', confidence},
      {code: 'smallmouth-bass', confidence: (1 - confidence) * 0.6},
      {code: 'bluegill', confidence: (1 - confidence) * 0.2},
    ],
    geometry: {
      width,
      height,
      midline: [getPoint(0.15, 0.5), getPoint(0.85, 0.5)],
      depthLine: [getPoint(0.45, 0.38), getPoint(0.45, 0.62)],
      markerOutline: [
        getPoint(0.47, 0.74),
        getPoint(0.53, 0.74),
        getPoint(0.53, 0.82),
        getPoint(0.47, 0.82),
      ],
    },
  };
};

import {
  convertToRadians,
  Coordinates,
  normalizeLongitude,
} from '@tailspan/core/trips/coordinates';

/** Web Mercator position as fractions of the world, from its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_LATITUDE = 85.05;

export const getWorldSize = (zoom: number): number =>
  WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;

export const projectToWorld = ({lat, lon}: Coordinates): WorldPoint => {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(convertToRadians(clampedLat))) / (2 * Math.PI),
  };
};

export const unprojectFromWorld = ({x, y}: WorldPoint): Coordinates => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lon: normalizeLongitude((x - 0.5) * 360),
});

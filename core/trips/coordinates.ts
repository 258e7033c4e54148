export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Offset {
  eastM: number;
  northM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export const convertToRadians = (degrees: number): number =>
  (degrees * Math.PI) / 180;

/** Returns the equivalent longitude in [-180, 180). */
export const normalizeLongitude = (lon: number): number =>
  lon - 360 * Math.floor((lon + 180) / 360);

/** Returns the haversine distance. */
export const getDistanceM = (from: Coordinates, to: Coordinates): number => {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** Projects target onto the tangent plane at origin; valid over a few kilometers. */
export const getOffset = (
  origin: Coordinates,
  target: Coordinates,
): Offset => ({
  eastM:
    normalizeLongitude(target.lon - origin.lon) *
    METERS_PER_DEGREE *
    Math.cos(convertToRadians(origin.lat)),
  northM: (target.lat - origin.lat) * METERS_PER_DEGREE,
});

/** The inverse of getOffset. */
export const applyOffset = (
  origin: Coordinates,
  {eastM, northM}: Offset,
): Coordinates => ({
  lat: origin.lat + northM / METERS_PER_DEGREE,
  lon: normalizeLongitude(
    origin.lon +
      eastM / (METERS_PER_DEGREE * Math.cos(convertToRadians(origin.lat))),
  ),
});

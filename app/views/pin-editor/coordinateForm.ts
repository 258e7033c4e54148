import {latitudeSchema, longitudeSchema} from '@tailspan/core/api/fields';
import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {type NumberSchema, object, string} from 'yup';

export type CoordinateText = Record<keyof Coordinates, string>;

interface Axis {
  schema: NumberSchema;
  /** The sign of each prefix or suffix that the axis accepts. */
  signs: Partial<Record<string, number>>;
}

const PLAIN_SIGNS = {'': 1, '+': 1, '-': -1, '−': -1};
const LATITUDE: Axis = {
  schema: latitudeSchema,
  signs: {...PLAIN_SIGNS, N: 1, S: -1},
};
const LONGITUDE: Axis = {
  schema: longitudeSchema,
  signs: {...PLAIN_SIGNS, E: 1, W: -1},
};
const DEGREES_PATTERN = /^([-−+A-Z]?)\s*(\d*[.,]?\d+)\s*°?\s*([A-Z]?)$/;

/** Reads decimal degrees such as `-111.72`, `111,72° W` or `W 111.72`. */
const parseDegrees = (text: string, {schema, signs}: Axis): number | null => {
  const match = DEGREES_PATTERN.exec(text.trim().toUpperCase());
  if (!match) {
    return null;
  }
  const [, prefix, digits, suffix] = match;
  const degrees =
    (signs[prefix + suffix] ?? NaN) * Number(digits.replace(',', '.'));
  return schema.isValidSync(degrees) ? degrees : null;
};

const createDegreesSchema = (axis: Axis, errorCode: string) =>
  string().test(
    'degrees',
    errorCode,
    (text = '') => parseDegrees(text, axis) !== null,
  );

export const coordinateTextSchema = object({
  lat: createDegreesSchema(LATITUDE, 'invalid_latitude'),
  lon: createDegreesSchema(LONGITUDE, 'invalid_longitude'),
});

export const parseCoordinates = (text: CoordinateText): Coordinates | null => {
  const lat = parseDegrees(text.lat, LATITUDE);
  const lon = parseDegrees(text.lon, LONGITUDE);
  return lat === null || lon === null ? null : {lat, lon};
};

/** Six decimals are about 0.1 m. */
export const formatCoordinates = ({lat, lon}: Coordinates): CoordinateText => ({
  lat: lat.toFixed(6),
  lon: lon.toFixed(6),
});

import {array, number, object, type ObjectSchema, string} from 'yup';
import {
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  utcOffsetMinutesSchema,
} from '../api/fields';
import {MAX_ROUTE_POINT_COUNT} from './route';
import {ELEVATION_PROFILE_LENGTH} from './trackStatistics';
import type {Trip, TripPoints} from './trip';

/** About 40 kB, so that a weak signal completes a batch within the request timeout. */
export const POINT_BATCH_SIZE = 500;
const MAX_BATCH_COUNT = 2000;
const MAX_POINT_COUNT = POINT_BATCH_SIZE * MAX_BATCH_COUNT;
const MAX_TIME = Date.UTC(9999, 0);
const MAX_ROUTE_CHARACTER_COUNT = 12 * MAX_ROUTE_POINT_COUNT;
const POLYLINE_PATTERN = /^[?-~]+$/;

const createRangeSchema = (min: number, max: number) =>
  number()
    .required('required')
    .min(min, 'out_of_range')
    .max(max, 'out_of_range');

const createIntegerSchema = (max: number) =>
  createRangeSchema(0, max).integer('out_of_range');

const lengthSchema = createRangeSchema(0, Number.MAX_SAFE_INTEGER);
const altitudeSchema = createRangeSchema(
  Number.MIN_SAFE_INTEGER,
  Number.MAX_SAFE_INTEGER,
);

export type TripUpload = Omit<Trip, 'id'>;

/** `PUT /trips/:id`. */
export const tripUploadSchema: ObjectSchema<TripUpload> = object({
  startedAt: instantSchema,
  endedAt: instantSchema.test(
    'order',
    'out_of_range',
    (endedAt, {parent}) => Date.parse(endedAt) >= Date.parse(parent.startedAt),
  ),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  durationMs: createIntegerSchema(MAX_TIME),
  distanceM: lengthSchema,
  elevationGainM: lengthSchema,
  pointCount: createIntegerSchema(MAX_POINT_COUNT),
  route: array(
    string().required('required').matches(POLYLINE_PATTERN, 'invalid_polyline'),
  )
    .required('required')
    .test(
      'size',
      'too_long',
      route => !route || route.join('').length <= MAX_ROUTE_CHARACTER_COUNT,
    ),
  elevationProfileM: array(altitudeSchema)
    .required('required')
    .max(ELEVATION_PROFILE_LENGTH, 'too_long'),
});

export const batchIndexSchema = createIntegerSchema(MAX_BATCH_COUNT - 1);

/** `PUT /trips/:id/points/:batchIndex`. */
export const pointBatchSchema: ObjectSchema<TripPoints> = object({
  points: array(
    object({
      t: createIntegerSchema(MAX_TIME),
      lat: latitudeSchema.required('required'),
      lon: longitudeSchema.required('required'),
      altM: altitudeSchema.nullable(),
      segment: createIntegerSchema(MAX_POINT_COUNT),
    }),
  )
    .required('required')
    .max(POINT_BATCH_SIZE, 'too_long'),
});

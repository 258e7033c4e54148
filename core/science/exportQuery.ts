import {type InferType, object, string} from 'yup';
import {instantSchema, latitudeSchema, longitudeSchema} from '../api/fields';

const MAX_SPECIES_LIST_LENGTH = 4000;

const daySchema = string()
  .trim()
  .test({
    name: 'valid-day',
    message: 'invalid_day',
    skipAbsent: true,
    test: day => instantSchema.isValidSync(`${day}T00:00:00Z`),
  });

/** `GET /science-records`. */
export const exportQuerySchema = object({
  /** Comma-separated codes, scientific names or common names, in any case. */
  species: string().max(MAX_SPECIES_LIST_LENGTH, 'too_long'),
  from: daySchema,
  to: daySchema.test(
    'not-before-from',
    'end_before_start',
    (to, {parent: {from}}) => !to || !from || to >= from,
  ),
  south: latitudeSchema,
  north: latitudeSchema.test(
    'above-south',
    'north_not_above_south',
    (north, {parent: {south}}) =>
      north === undefined || south === undefined || north > south,
  ),
  /** Greater than `east` for an area that crosses the antimeridian. */
  west: longitudeSchema,
  east: longitudeSchema,
}).test('area', 'incomplete_area', ({south, north, west, east}) =>
  [north, west, east].every(edge => typeof edge === typeof south),
);

export type ExportQuery = InferType<typeof exportQuerySchema>;

import {boolean, type InferType, object, string} from 'yup';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  utcOffsetMinutesSchema,
} from '../api/fields';
import {speciesCodeSchema} from '../species/speciesCode';
import {MEDIA_TYPES} from './catch';

export const MAX_NOTES_LENGTH = 2000;

/** The two parts of `POST /catches`: a CatchUpload as JSON text, and the file. */
export const UPLOAD_METADATA_FIELD = 'metadata';
export const UPLOAD_MEDIA_FIELD = 'media';

const notesSchema = string().max(MAX_NOTES_LENGTH, 'too_long');

const locationFields = {
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
};

const isLocationComplete = (value?: {lat?: unknown; lon?: unknown}): boolean =>
  typeof value?.lat === typeof value?.lon;

export const catchUploadSchema = object({
  id: idSchema,
  mediaType: string().required('required').oneOf(MEDIA_TYPES, 'invalid_choice'),
  capturedAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** The phone's clock at the start of this attempt; reveals a wrong clock. */
  sentAt: instantSchema,
  productId: idSchema,
  ...locationFields,
  tripId: idSchema.notRequired(),
  notes: notesSchema,
  isSaved: boolean(),
}).test('location', 'incomplete_location', isLocationComplete);

export type CatchUpload = InferType<typeof catchUploadSchema>;

/** `PATCH /catches/:id`. Absent fields keep their values; lat and lon change together. */
export const catchEditSchema = object({
  /** Null is "Unknown". */
  speciesCode: speciesCodeSchema.nullable(),
  notes: notesSchema,
  isSaved: boolean(),
  ...locationFields,
}).test('location', 'incomplete_location', isLocationComplete);

export type CatchEdit = InferType<typeof catchEditSchema>;

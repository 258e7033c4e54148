import {number, string} from 'yup';

// Validation messages are snake_case codes, which the app's forms translate.

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_EPOCH_MS = Date.UTC(3000, 0);
const MAX_EMAIL_LENGTH = 254;

export const idSchema = string()
  .required('required')
  .lowercase()
  .matches(UUID_PATTERN, 'invalid_id');

const isValidInstant = (text: string): boolean => {
  // Date.parse would turn 30 February into a day in March.
  const dayOfMonth = new Date(text.slice(0, 10)).getUTCDate();
  const epochMs = Date.parse(text);
  return (
    dayOfMonth === Number(text.slice(8, 10)) &&
    epochMs >= 0 &&
    epochMs < MAX_EPOCH_MS
  );
};

/** An ISO 8601 date and time with `Z` or an offset, from 1970 to 2999. */
export const instantSchema = string()
  .required('required')
  .datetime({allowOffset: true, message: 'invalid_time'})
  .test({
    name: 'valid-instant',
    message: 'invalid_time',
    skipAbsent: true,
    test: isValidInstant,
  });

export const utcOffsetMinutesSchema = number()
  .required('required')
  .integer('out_of_range')
  .min(-MAX_UTC_OFFSET_MINUTES, 'out_of_range')
  .max(MAX_UTC_OFFSET_MINUTES, 'out_of_range');

export const latitudeSchema = number()
  .min(-90, 'out_of_range')
  .max(90, 'out_of_range');

export const longitudeSchema = number()
  .min(-180, 'out_of_range')
  .max(180, 'out_of_range');

export const emailSchema = string()
  .trim()
  .lowercase()
  .required('required')
  .max(MAX_EMAIL_LENGTH, 'too_long')
  .email('invalid_email');

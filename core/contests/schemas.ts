import {array, type InferType, number, object, string} from 'yup';
import {idSchema, instantSchema} from '../api/fields';
import {MAX_PAGE_SIZE, pageQuerySchema} from '../api/paging';
import {speciesCodeSchema} from '../species/speciesCode';
import {
  CONTEST_VISIBILITIES,
  MAX_CONTEST_NAME_LENGTH,
  MAX_COUNTED_ENTRIES,
  MAX_LATE_UPLOAD_HOURS,
  SCORING_MODES,
} from './contest';
import {MAX_REJECTION_REASON_LENGTH} from './entry';
import {INVITE_CODE_PATTERN, normalizeInviteCode} from './inviteCode';

const MAX_SPECIES_CODE_COUNT = 500;
const LEADERBOARD_PAGE_SIZE = 25;

const createIntegerSchema = (minimum: number, maximum: number) =>
  number()
    .required('required')
    .integer('out_of_range')
    .min(minimum, 'out_of_range')
    .max(maximum, 'out_of_range');

/** `PUT /contests/:id`. */
export const contestSettingsSchema = object({
  name: string()
    .transform(value => value?.replace(/\s+/g, ' ').trim())
    .required('required')
    .max(MAX_CONTEST_NAME_LENGTH, 'too_long'),
  visibility: string()
    .required('required')
    .oneOf(CONTEST_VISIBILITIES, 'invalid_choice'),
  startAt: instantSchema,
  endAt: instantSchema.test(
    'after-start',
    'end_before_start',
    (endAt, {parent}) => Date.parse(endAt) > Date.parse(parent.startAt),
  ),
  speciesCodes: array(speciesCodeSchema.required('required'))
    .max(MAX_SPECIES_CODE_COUNT, 'too_long')
    .default([]),
  scoring: string().required('required').oneOf(SCORING_MODES, 'invalid_choice'),
  maxCounted: createIntegerSchema(1, MAX_COUNTED_ENTRIES),
  lateUploadHours: createIntegerSchema(0, MAX_LATE_UPLOAD_HOURS).default(0),
});

/** `POST /contests`. The phone makes the id, so a repeat creates nothing. */
export const newContestSchema = contestSettingsSchema.shape({id: idSchema});

export type NewContest = InferType<typeof newContestSchema>;

/** `POST /contests/join`. */
export const joinRequestSchema = object({
  inviteCode: string()
    .transform(value => value && normalizeInviteCode(value))
    .required('required')
    .matches(INVITE_CODE_PATTERN, 'invalid_invite_code'),
});

export type JoinRequest = InferType<typeof joinRequestSchema>;

/** `POST /contests/:id/entries`. It has no figures: the server scores its own measurement. */
export const entryRequestSchema = object({catchId: idSchema});

export type EntryRequest = InferType<typeof entryRequestSchema>;

/** `POST /contests/:id/entries/:entryId/rejection`. */
export const rejectionSchema = object({
  reason: string()
    .trim()
    .required('required')
    .max(MAX_REJECTION_REASON_LENGTH, 'too_long'),
});

export type Rejection = InferType<typeof rejectionSchema>;

/** The cursor of a contest list is the offset of its first item. */
export const offsetPageQuerySchema = pageQuerySchema.shape({
  cursor: string().matches(/^\d{0,7}$/, 'invalid_cursor'),
});

/** `GET /contests/:id/leaderboard`. Its pages are small because phones poll them. */
export const leaderboardQuerySchema = offsetPageQuerySchema.shape({
  limit: createIntegerSchema(1, MAX_PAGE_SIZE)
    .optional()
    .default(LEADERBOARD_PAGE_SIZE),
});

/** `GET /contests/public` and `GET /contests/:id/members`. */
export const searchPageQuerySchema = offsetPageQuerySchema.shape({
  search: string().trim().max(MAX_CONTEST_NAME_LENGTH, 'too_long').default(''),
});

export type SearchPageQuery = InferType<typeof searchPageQuerySchema>;

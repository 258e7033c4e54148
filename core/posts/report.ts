import {type InferType, object, string} from 'yup';
import {idSchema} from '../api/fields';

export const MAX_REPORT_DETAILS_LENGTH = 500;

export const REPORT_REASONS = [
  'privacy',
  'harassment',
  'offensive',
  'cruelty',
  'spam',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const newReportSchema = object({
  id: idSchema,
  anglerId: idSchema,
  /** One of that angler's posts, or null to report the angler. */
  postId: idSchema.notRequired().default(null),
  reason: string().required('required').oneOf(REPORT_REASONS, 'invalid_choice'),
  details: string()
    .trim()
    .max(MAX_REPORT_DETAILS_LENGTH, 'too_long')
    .default(''),
});

export type NewReport = InferType<typeof newReportSchema>;

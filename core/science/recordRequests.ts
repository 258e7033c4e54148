import {array, type InferType, object, string} from 'yup';
import {idSchema} from '../api/fields';

export const MAX_SECRETS_PER_REQUEST = 200;

const digestSchema = string().matches(/^[0-9a-f]{64}$/, 'invalid_value');

const digestListSchema = array(digestSchema.required('required'))
  .required('required')
  .max(MAX_SECRETS_PER_REQUEST, 'too_long');

/** `POST /science-records`. It has no values: the server takes them from its own catch. */
export const recordRequestSchema = object({
  catchId: idSchema,
  secretHash: digestSchema.required('required'),
  /** Of the token's preceding index, which must be in use. Absent for index 0, and never stored. */
  previousSecretHash: digestSchema,
});

export type RecordRequest = InferType<typeof recordRequestSchema>;

export interface RecordResult {
  /** False if the catch has been shared before; secretHash is then not stored. */
  isCreated: boolean;
}

/** `POST /science-records/lookup`. */
export const lookupRequestSchema = object({secretHashes: digestListSchema});

export type LookupRequest = InferType<typeof lookupRequestSchema>;

export interface LookupResult {
  /** Those of secretHashes that a record holds, in any order. */
  usedHashes: string[];
}

/** `DELETE /science-records`. */
export const deletionRequestSchema = object({secrets: digestListSchema});

export type DeletionRequest = InferType<typeof deletionRequestSchema>;

export interface DeletionResult {
  deletedCount: number;
}

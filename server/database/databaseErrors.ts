import {
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';
import {getErrorCode} from '../logging/getErrorCode';

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown), then socket errors.
const TRANSIENT_CODE_PATTERN =
  /^((08|40|53|57)\w{3}|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;

// node-postgres gives these errors no code.
const TRANSIENT_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const isUniqueViolation = (error: unknown): boolean =>
  getErrorCode(error) === '23505';

export const isPrimaryKeyViolation = (error: unknown): boolean =>
  isUniqueViolation(error) && /_pkey$/.test(Object(error).constraint);

export const isForeignKeyViolation = (error: unknown): boolean =>
  getErrorCode(error) === '23503';

/** True for an error that the same request may not raise again. */
export const isTransientError = (error: unknown): boolean =>
  error instanceof QueryRunnerAlreadyReleasedError ||
  error instanceof QueryRunnerProviderAlreadyReleasedError ||
  TRANSIENT_CODE_PATTERN.test(getErrorCode(error) ?? '') ||
  TRANSIENT_MESSAGE_PATTERN.test((error as Error | null)?.message ?? '');

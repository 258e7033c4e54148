import type {ApiErrorBody} from '@tailspan/core/api/errors';
import {DiskFullError} from '../device/files';

export type ApiErrorKind =
  /** No response from the API: offline, a timeout or a dropped connection. */
  | 'network'
  /** 5xx, 408 or 429: the same request can succeed later. */
  | 'transient'
  /** 401: the session is no longer valid. */
  | 'unauthorized'
  /** Any other 4xx: repeating the request gives the same answer. */
  | 'refusal';

/** An ApiError as plain data, for Redux and the database. */
export interface ApiFailure {
  kind: ApiErrorKind;
  statusCode: number | null;
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
}

export class ApiError extends Error implements ApiFailure {
  readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly statusCode: number | null;
  readonly code: string;
  readonly fieldErrors?: Record<string, string>;

  constructor(failure: ApiFailure) {
    super(failure.message);
    this.kind = failure.kind;
    this.statusCode = failure.statusCode;
    this.code = failure.code;
    this.fieldErrors = failure.fieldErrors;
  }
}

const RETRYABLE_CLIENT_STATUSES = [408, 429];

const classifyStatus = (statusCode: number): ApiErrorKind => {
  if (statusCode === 401) {
    return 'unauthorized';
  }
  const isClientError = statusCode >= 400 && statusCode < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(statusCode)
    ? 'refusal'
    : 'transient';
};

const isApiErrorBody = (body: unknown): body is ApiErrorBody =>
  typeof body === 'object' &&
  body !== null &&
  'code' in body &&
  'message' in body;

/** `body` need not be an ApiErrorBody, because a proxy can answer in the API's place. */
export const createResponseError = (
  statusCode: number,
  body: unknown,
): ApiError =>
  new ApiError({
    code: 'unexpected_response',
    message: `The server answered with status ${statusCode}`,
    ...(isApiErrorBody(body) ? body : {}),
    kind: classifyStatus(statusCode),
    statusCode,
  });

const getErrorMessage = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const createNetworkError = (cause: unknown): ApiError =>
  new ApiError({
    kind: 'network',
    statusCode: null,
    code: 'network_error',
    message: getErrorMessage(cause),
  });

/** A local error, such as a failed database write, counts as transient. */
export const toApiFailure = (error: unknown): ApiFailure => {
  if (error instanceof ApiError) {
    const {kind, statusCode, code, message, fieldErrors} = error;
    return {kind, statusCode, code, message, fieldErrors};
  }
  return {
    kind: 'transient',
    statusCode: null,
    code: error instanceof DiskFullError ? error.code : 'internal_error',
    message: getErrorMessage(error),
  };
};

export const hasErrorCode = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.code === code;

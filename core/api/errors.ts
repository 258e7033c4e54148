/** Codes that any route can return. Each feature declares its own beside them. */
export type CommonErrorCode =
  | 'invalid_request'
  | 'unauthenticated'
  | 'not_found'
  | 'id_conflict'
  | 'request_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error';

/** The body of every 4xx and 5xx response. */
export interface ApiErrorBody<TCode extends string = string> {
  statusCode: number;
  /** Stable and snake_case; the app selects its translation by this value. */
  code: TCode;
  message: string;
  /** Validation message by field path; present with `invalid_request`. */
  fieldErrors?: Record<string, string>;
}

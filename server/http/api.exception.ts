import type {ApiErrorBody} from '@tailspan/core/api/errors';

/** A refusal whose status, code and message reach the client as an ApiErrorBody. */
export class ApiException<TCode extends string = string> extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: TCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  toBody(): ApiErrorBody<TCode> {
    return {
      statusCode: this.statusCode,
      code: this.code,
      message: this.message,
    };
  }
}

/** Also the answer for another angler's record, so that an id reveals nothing. */
export class NotFoundApiException extends ApiException<'not_found'> {
  constructor() {
    super(404, 'not_found', 'Not found');
  }
}

export class UnauthenticatedApiException extends ApiException<'unauthenticated'> {
  constructor() {
    super(401, 'unauthenticated', 'Sign in to continue');
  }
}

export class IdConflictApiException extends ApiException<'id_conflict'> {
  constructor() {
    super(409, 'id_conflict', 'This id is already in use');
  }
}

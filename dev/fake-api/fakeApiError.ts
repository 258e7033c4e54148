import type {ApiErrorBody} from '@tailspan/core/api/errors';
import {InvalidInputError} from '@tailspan/core/api/parseInput';
import type {ErrorRequestHandler} from 'express';

export class FakeApiError<TCode extends string = string> extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: TCode,
    message: string = code,
  ) {
    super(message);
  }
}

/** Returns a function that creates the error of a code in a feature's table. */
export const createErrorFactory =
  <TCode extends string>(
    errors: Record<TCode, {statusCode: number; message: string}>,
  ) =>
  (code: TCode) =>
    new FakeApiError(errors[code].statusCode, code, errors[code].message);

const toErrorBody = (error: unknown): ApiErrorBody => {
  if (error instanceof FakeApiError) {
    const {statusCode, code, message} = error;
    return {statusCode, code, message};
  }
  if (error instanceof InvalidInputError) {
    const {message, fieldErrors} = error;
    return {statusCode: 400, code: 'invalid_request', message, fieldErrors};
  }
  return {statusCode: 500, code: 'internal_error', message: String(error)};
};

export const sendError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const body = toErrorBody(error);
  response.status(body.statusCode).json(body);
};

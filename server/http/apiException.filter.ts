import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type {ApiErrorBody, CommonErrorCode} from '@tailspan/core/api/errors';
import {InvalidInputError} from '@tailspan/core/api/parseInput';
import type {Response} from 'express';
import {
  isForeignKeyViolation,
  isPrimaryKeyViolation,
  isTransientError,
} from '../database/databaseErrors';
import {describeError} from '../logging/describeError';
import {
  ApiException,
  IdConflictApiException,
  NotFoundApiException,
} from './api.exception';

const createBody = (
  statusCode: number,
  code: CommonErrorCode,
  message: string,
): ApiErrorBody => ({statusCode, code, message});

/** Returns the status of a refusal by Nest or by Express middleware, which marks it with `expose`. */
const getFrameworkStatus = (error: unknown): number | undefined => {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  const {expose, status} = Object(error);
  return expose === true ? status : undefined;
};

const toErrorBody = (error: unknown): ApiErrorBody => {
  if (error instanceof ApiException) {
    return error.toBody();
  }
  if (error instanceof InvalidInputError) {
    const {message, fieldErrors} = error;
    return {...createBody(400, 'invalid_request', message), fieldErrors};
  }
  const status = getFrameworkStatus(error);
  // A foreign key fails when the parent row was deleted during the request.
  if (status === 404 || isForeignKeyViolation(error)) {
    return new NotFoundApiException().toBody();
  }
  // Two anglers who insert one id at once both pass the check that precedes the insert.
  if (isPrimaryKeyViolation(error)) {
    return new IdConflictApiException().toBody();
  }
  if (status === 413) {
    return createBody(413, 'request_too_large', 'The request is too large');
  }
  if (status !== undefined && status < 500) {
    return createBody(status, 'invalid_request', 'The request is malformed');
  }
  return isTransientError(error)
    ? createBody(503, 'service_unavailable', 'Try again shortly')
    : createBody(500, 'internal_error', 'Internal server error');
};

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const body = toErrorBody(error);
    if (body.statusCode >= 500 && !(error instanceof ApiException)) {
      this.logger.error({msg: 'Request failed', error: describeError(error)});
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.removeHeader('Content-Disposition');
    response
      .status(body.statusCode)
      .type('json')
      .set('Cache-Control', 'no-store')
      .set(error instanceof ApiException ? error.headers : {})
      .json(body);
  }
}

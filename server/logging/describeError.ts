import {QueryFailedError} from 'typeorm';
import {getErrorCode} from './getErrorCode';

export interface ErrorDescription {
  type: string;
  code?: string;
  message: string;
  frames: string[];
}

/**
 * Selects what is safe to log. Errors of the database and of HTTP clients carry
 * their parameters, which include tokens and coordinates, and PostgreSQL quotes
 * values in its messages.
 */
export const describeError = (error: unknown): ErrorDescription => {
  const {name = 'Error', message = '', stack = ''} = Object(error);
  return {
    type: name,
    code: getErrorCode(error),
    message: error instanceof QueryFailedError ? error.query : message,
    frames: String(stack)
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
};

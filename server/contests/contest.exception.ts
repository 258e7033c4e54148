import {
  CONTEST_ERRORS,
  type ContestErrorCode,
} from '@tailspan/core/contests/errors';
import {ApiException} from '../http/api.exception';

export class ContestException extends ApiException<ContestErrorCode> {
  constructor(code: ContestErrorCode) {
    super(CONTEST_ERRORS[code].statusCode, code, CONTEST_ERRORS[code].message);
  }
}

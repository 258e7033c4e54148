import {
  SCIENCE_ERRORS,
  type ScienceErrorCode,
} from '@tailspan/core/science/errors';
import {ApiException} from '../http/api.exception';

export class ScienceException extends ApiException<ScienceErrorCode> {
  constructor(code: ScienceErrorCode) {
    super(SCIENCE_ERRORS[code].statusCode, code, SCIENCE_ERRORS[code].message);
  }
}

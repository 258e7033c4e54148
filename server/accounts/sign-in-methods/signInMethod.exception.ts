import {
  SIGN_IN_METHOD_ERRORS,
  type SignInMethodErrorCode,
} from '@tailspan/core/accounts/signInMethods';
import {ApiException} from '../../http/api.exception';

export class SignInMethodException extends ApiException<SignInMethodErrorCode> {
  constructor(code: SignInMethodErrorCode) {
    const {statusCode, message} = SIGN_IN_METHOD_ERRORS[code];
    super(statusCode, code, message);
  }
}

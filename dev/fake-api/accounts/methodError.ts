import {
  SIGN_IN_METHOD_ERRORS,
  type SignInMethodErrorCode,
} from '@tailspan/core/accounts/signInMethods';
import {FakeApiError} from '../fakeApiError';

export const createMethodError = (code: SignInMethodErrorCode) => {
  const {statusCode, message} = SIGN_IN_METHOD_ERRORS[code];
  return new FakeApiError(statusCode, code, message);
};

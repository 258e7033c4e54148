import {SIGN_IN_METHOD_ERRORS} from '@tailspan/core/accounts/signInMethods';
import {createErrorFactory} from '../fakeApiError';

export const createMethodError = createErrorFactory(SIGN_IN_METHOD_ERRORS);

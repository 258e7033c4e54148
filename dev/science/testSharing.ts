import type {Catch} from '@tailspan/core/catches/catch';
import type {ScienceConsent} from '@tailspan/core/science/consent';
import type {RecordRequest} from '@tailspan/core/science/recordRequests';
import {
  deriveSecret,
  generateWithdrawalToken,
  hashSecret,
} from '@tailspan/core/science/withdrawalToken';
import type {AxiosResponse} from 'axios';
import {
  getSuccessBody,
  type TestAngler,
  type UploadOptions,
} from '../server/testAngler';

export const TEST_LOCATION = {lat: 45.0123, lon: -93.4567};

export interface SharedCatch {
  catchId: string;
  secret: string;
  secretHash: string;
}

export const generateSecret = (): string =>
  deriveSecret(generateWithdrawalToken(), 0);

export const setConsent = async (
  angler: TestAngler,
  granted: boolean,
): Promise<ScienceConsent> =>
  getSuccessBody(await angler.api.put('/consent', {granted}));

export const uploadLocatedCatch = (
  angler: TestAngler,
  options?: UploadOptions,
): Promise<Catch> => angler.uploadCatch({...TEST_LOCATION, ...options});

/** Resolves to the response, whatever its status. */
export const postRecord = (
  angler: TestAngler,
  catchId: string,
  fields: Partial<RecordRequest> = {},
): Promise<AxiosResponse> =>
  angler.api.post('/science-records', {
    catchId,
    secretHash: hashSecret(generateSecret()),
    ...fields,
  });

/** Uploads a catch and makes its record. The angler must have granted consent. */
export const shareNewCatch = async (
  angler: TestAngler,
  options?: UploadOptions,
  secret = generateSecret(),
): Promise<SharedCatch> => {
  const {id: catchId} = await uploadLocatedCatch(angler, options);
  const secretHash = hashSecret(secret);
  getSuccessBody(await postRecord(angler, catchId, {secretHash}));
  return {catchId, secret, secretHash};
};

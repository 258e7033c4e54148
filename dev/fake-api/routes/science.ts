import {parseInput} from '@tailspan/core/api/parseInput';
import {
  applyConsentChoice,
  consentChoiceSchema,
  DEFAULT_CONSENT,
  isGrantedSince,
  type ScienceConsent,
} from '@tailspan/core/science/consent';
import {SCIENCE_ERRORS} from '@tailspan/core/science/errors';
import {
  deletionRequestSchema,
  lookupRequestSchema,
  type RecordRequest,
  recordRequestSchema,
  type RecordResult,
} from '@tailspan/core/science/recordRequests';
import {
  deriveRecordValues,
  type RecordValues,
} from '@tailspan/core/science/scienceRecord';
import {hashSecret} from '@tailspan/core/science/withdrawalToken';
import {getOwnCatch} from '../catchRecords';
import {createErrorFactory} from '../fakeApiError';
import type {FakeStore, RegisterRoutes} from '../fakeStore';

const recordsByStore = new WeakMap<FakeStore, Map<string, RecordValues>>();

/** Returns the store's science records by secret hash. */
export const getFakeScienceRecords = (
  store: FakeStore,
): Map<string, RecordValues> => {
  const records = recordsByStore.get(store) ?? new Map();
  recordsByStore.set(store, records);
  return records;
};

const createError = createErrorFactory(SCIENCE_ERRORS);

/** Serves the routes that the app calls, which leaves out the organizations' export. */
export const registerScienceRoutes: RegisterRoutes = (router, store) => {
  const records = getFakeScienceRecords(store);
  const sharedCatchIds = new Set<string>();

  const getConsent = (accountId: string): ScienceConsent =>
    store.findRecord<ScienceConsent>(accountId, 'consent', accountId) ??
    DEFAULT_CONSENT;

  const createRecord = (
    accountId: string,
    {catchId, secretHash, previousSecretHash}: RecordRequest,
  ): RecordResult => {
    const fish = getOwnCatch(store, accountId, catchId);
    if (!isGrantedSince(getConsent(accountId), Date.parse(fish.capturedAt))) {
      throw createError('consent_required');
    }
    if (sharedCatchIds.has(catchId)) {
      return {isCreated: false};
    }
    const values = deriveRecordValues(fish);
    if (!values) {
      throw createError('catch_not_shareable');
    }
    if (
      records.has(secretHash) ||
      (previousSecretHash && !records.has(previousSecretHash))
    ) {
      throw createError('secret_out_of_sequence');
    }
    records.set(secretHash, values);
    sharedCatchIds.add(catchId);
    return {isCreated: true};
  };

  router.get('/consent', (request, response) => {
    response.json(getConsent(store.authenticate(request).id));
  });

  router.put('/consent', (request, response) => {
    const {id} = store.authenticate(request);
    const choice = parseInput(consentChoiceSchema, request.body);
    const consent = applyConsentChoice(getConsent(id), choice, Date.now());
    store.putRecord(id, 'consent', id, consent);
    response.json(consent);
  });

  router.post('/science-records', (request, response) => {
    const {id} = store.authenticate(request);
    const result = createRecord(
      id,
      parseInput(recordRequestSchema, request.body),
    );
    response.status(201).json(result);
  });

  router.post('/science-records/lookup', (request, response) => {
    const {secretHashes} = parseInput(lookupRequestSchema, request.body);
    response.json({usedHashes: secretHashes.filter(hash => records.has(hash))});
  });

  router.delete('/science-records', (request, response) => {
    const {secrets} = parseInput(deletionRequestSchema, request.body);
    const previousCount = records.size;
    secrets.forEach(secret => records.delete(hashSecret(secret)));
    response.json({deletedCount: previousCount - records.size});
  });
};

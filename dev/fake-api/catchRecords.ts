import {idSchema} from '@tailspan/core/api/fields';
import {parseInput} from '@tailspan/core/api/parseInput';
import type {Catch, CatchErrorCode} from '@tailspan/core/catches/catch';
import {FakeApiError} from './fakeApiError';
import type {FakeStore} from './fakeStore';

/** Returns undefined for an unknown catch, and throws 410 for a deleted one. */
export const findOwnCatch = (
  store: FakeStore,
  accountId: string,
  catchId: string,
): Catch | undefined => {
  const id = parseInput(idSchema, catchId);
  const record = store.findRecord<Catch>(accountId, 'catch', id);
  if (record === null) {
    throw new FakeApiError<CatchErrorCode>(410, 'catch_deleted');
  }
  return record;
};

export const getOwnCatch = (
  store: FakeStore,
  accountId: string,
  catchId: string,
): Catch => {
  const record = findOwnCatch(store, accountId, catchId);
  if (!record) {
    throw new FakeApiError(404, 'not_found');
  }
  return record;
};

export const putCatch = (
  store: FakeStore,
  accountId: string,
  record: Catch,
): Catch => {
  store.putRecord(accountId, 'catch', record.id, record);
  return record;
};

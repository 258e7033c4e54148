import {type Database, Q} from '@nozbe/watermelondb';
import {needsSpecies} from '@tailspan/core/catches/catchRules';
import {map, type Observable} from 'rxjs';
import {catchSummaryTable, catchTable} from '../tables/catches';
import type {Batch} from '../writeBatch';
import {
  type CatchSummary,
  type CatchSyncState,
  type LocalCatch,
  type StoredCatch,
  SUMMARY_FIELDS,
} from './localCatch';
import {getSearchWords} from './searchText';

const getSyncState = (storedCatch: StoredCatch): CatchSyncState => {
  if (storedCatch.refusal) {
    return 'refused';
  }
  if (storedCatch.status === 'pending') {
    return storedCatch.productId === null ? 'waiting_for_marker' : 'queued';
  }
  return storedCatch.status === 'measuring' ? 'measuring' : 'synced';
};

const getAspectRatio = ({overlayGeometry}: StoredCatch): number | null =>
  overlayGeometry && overlayGeometry.width / overlayGeometry.height;

const toLocalCatch = (storedCatch: StoredCatch): LocalCatch => ({
  ...storedCatch,
  syncState: getSyncState(storedCatch),
  needsSpecies: needsSpecies(storedCatch),
  pictureAspectRatio: getAspectRatio(storedCatch),
});

const toSummaryRow = (localCatch: LocalCatch) => ({
  ...(Object.fromEntries(
    SUMMARY_FIELDS.map(name => [name, localCatch[name]]),
  ) as CatchSummary),
  searchText: getSearchWords(localCatch.notes).join(' '),
});

const hideIfDeleted = (localCatch: LocalCatch | null): LocalCatch | null =>
  localCatch?.isDeleted ? null : localCatch;

/** Resolves to null for an unknown or deleted catch. */
export const findCatch = async (
  database: Database,
  catchId: string,
): Promise<LocalCatch | null> =>
  hideIfDeleted(await catchTable.find(database, catchId));

export const observeCatch = (
  database: Database,
  catchId: string,
): Observable<LocalCatch | null> =>
  catchTable.observeById(database, catchId).pipe(map(hideIfDeleted));

/** Includes catches whose deletion the server has not acknowledged. */
export const fetchStoredCatches = (
  database: Database,
  catchIds: string[],
): Promise<StoredCatch[]> =>
  catchTable.query(database, Q.where('id', Q.oneOf(catchIds)));

export const putCatches = async (
  batch: Batch,
  storedCatches: StoredCatch[],
): Promise<void> => {
  const localCatches = storedCatches.map(toLocalCatch);
  await catchTable.put(batch, localCatches);
  await catchSummaryTable.put(
    batch,
    localCatches.filter(({isDeleted}) => !isDeleted).map(toSummaryRow),
  );
  await catchSummaryTable.remove(
    batch,
    localCatches.filter(({isDeleted}) => isDeleted).map(({id}) => id),
  );
};

/** Resolves to false, and changes nothing, if the catch has been deleted. */
export const updateCatch = async (
  batch: Batch,
  catchId: string,
  fields: Partial<StoredCatch>,
): Promise<boolean> => {
  const localCatch = await findCatch(batch.database, catchId);
  if (localCatch) {
    await putCatches(batch, [{...localCatch, ...fields}]);
  }
  return localCatch !== null;
};

export const removeCatchRows = async (
  batch: Batch,
  catchIds: string[],
): Promise<void> => {
  await catchTable.remove(batch, catchIds);
  await catchSummaryTable.remove(batch, catchIds);
};

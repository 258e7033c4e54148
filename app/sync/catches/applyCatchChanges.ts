import type {Catch} from '@tailspan/core/catches/catch';
import type {CatchEdit} from '@tailspan/core/catches/catchSchemas';
import {hasErrorCode} from '../../api/apiError';
import {
  fetchStoredCatches,
  putCatches,
  removeCatchRows,
} from '../../database/catches/catchStore';
import {fetchSpeciesByCode} from '../../database/tables/species';
import {type Batch, writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import type {ChangeApplier} from '../syncFeature';
import {deleteCatchFiles} from './catchFiles';
import {mergeCatch, subtractEdit} from './mergeCatch';

/** Removes what depends on deleted catches: the features' rows, and then the files. */
export const removeCatchDependents = async (
  batch: Batch,
  resources: AccountResources,
  catchIds: string[],
): Promise<void> => {
  for (const feature of resources.features) {
    await feature.afterCatchesDeleted?.(batch, catchIds);
  }
  for (const catchId of catchIds) {
    batch.afterCommit(() => deleteCatchFiles(resources, catchId));
  }
};

/** Removes every trace of catches that the server reports as deleted. */
export const purgeCatches = async (
  batch: Batch,
  resources: AccountResources,
  catchIds: string[],
): Promise<void> => {
  await removeCatchRows(batch, catchIds);
  await removeCatchDependents(batch, resources, catchIds);
};

const storeServerCatches = async (
  batch: Batch,
  {database, features}: AccountResources,
  serverCatches: Catch[],
  sentEdit: CatchEdit = {},
): Promise<void> => {
  const speciesByCode = await fetchSpeciesByCode(database);
  const storedCatches = await fetchStoredCatches(
    database,
    serverCatches.map(({id}) => id),
  );
  const storedById = new Map(
    storedCatches.map(stored => [
      stored.id,
      {...stored, unsentEdit: subtractEdit(stored.unsentEdit, sentEdit)},
    ]),
  );
  await putCatches(
    batch,
    serverCatches.map(serverCatch =>
      mergeCatch(storedById.get(serverCatch.id), serverCatch, speciesByCode),
    ),
  );
  const visibleCatches = serverCatches.filter(
    ({id}) => !storedById.get(id)?.isDeleted,
  );
  const uploadedIds = new Set(
    storedCatches.filter(({status}) => status === 'pending').map(({id}) => id),
  );
  for (const feature of features) {
    await feature.afterCatchesSynced?.(batch, {
      serverCatches: visibleCatches,
      uploadedIds,
    });
  }
};

/** A catch is removed only on an explicit deletion, never for being absent from a page. */
export const applyCatchChanges: ChangeApplier<Catch> = async (
  batch,
  {records, deletedIds},
  resources,
) => {
  await storeServerCatches(batch, resources, records);
  if (deletedIds.length > 0) {
    await purgeCatches(batch, resources, deletedIds);
  }
};

/**
 * Stores the catch that `response` resolves to, and marks `sentEdit` as
 * acknowledged. If the catch was deleted on another phone, removes it here too.
 */
export const storeCatchResponse = async (
  resources: AccountResources,
  catchId: string,
  response: Promise<Catch>,
  sentEdit?: CatchEdit,
): Promise<void> => {
  try {
    const serverCatch = await response;
    await writeBatch(resources.database, batch =>
      storeServerCatches(batch, resources, [serverCatch], sentEdit),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'catch_deleted')) {
      throw error;
    }
    await writeBatch(resources.database, batch =>
      purgeCatches(batch, resources, [catchId]),
    );
  }
};

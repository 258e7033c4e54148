import {
  fetchStoredCatches,
  putCatches,
  updateCatch,
} from '../../database/catches/catchStore';
import {type Batch, writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {discardOutboxItems, enqueueItem, type OutboxOperation} from '../outbox';
import {purgeCatches, removeCatchDependents} from './applyCatchChanges';

export const deleteCatchOperation: OutboxOperation = {
  type: 'catch.delete',

  send: async (resources, {subjectId: catchId}) => {
    await resources.client.delete(`/catches/${catchId}`);
    await writeBatch(resources.database, batch =>
      purgeCatches(batch, resources, [catchId]),
    );
    return 'done';
  },

  /** Shows the catch again if the server is known to still have it. */
  recordRefusal: ({database}, {subjectId: catchId}, failure) =>
    writeBatch(database, async batch => {
      const [storedCatch] = await fetchStoredCatches(database, [catchId]);
      if (storedCatch && storedCatch.status !== 'pending') {
        const refusal = {...failure, action: 'delete'} as const;
        await putCatches(batch, [{...storedCatch, isDeleted: false, refusal}]);
      }
    }),
};

/**
 * The row stays, hidden, until the server acknowledges the deletion, so that no
 * download restores the catch. The server is told even of a catch that looks
 * unsent, because the response to its upload may have been lost.
 */
export const addCatchDeletion = async (
  batch: Batch,
  resources: AccountResources,
  catchId: string,
): Promise<void> => {
  const isUpdated = await updateCatch(batch, catchId, {
    isDeleted: true,
    pictureFileName: null,
    thumbnailFileName: null,
    videoFileName: null,
  });
  if (isUpdated) {
    await discardOutboxItems(batch, catchId);
    await enqueueItem(batch, deleteCatchOperation, catchId);
    await removeCatchDependents(batch, resources, [catchId]);
  }
};

export const deleteCatch = (
  resources: AccountResources,
  catchId: string,
): Promise<void> =>
  writeBatch(resources.database, batch =>
    addCatchDeletion(batch, resources, catchId),
  );

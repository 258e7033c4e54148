import type {Trip} from '@tailspan/core/trips/trip';
import {POINT_BATCH_SIZE} from '@tailspan/core/trips/tripSchemas';
import {fetchTripPoints, tripTable} from '../../database/tables/trips';
import {type Batch, writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {discardOutboxItems, enqueueItem, type OutboxOperation} from '../outbox';

const recordRefusal: OutboxOperation<unknown>['recordRefusal'] = (
  {database},
  {subjectId},
  refusal,
) =>
  writeBatch(database, async batch => {
    const trip = await tripTable.find(database, subjectId);
    if (trip) {
      await tripTable.put(batch, [
        {...trip, refusal: {...refusal, action: 'upload'}},
      ]);
      await discardOutboxItems(batch, subjectId);
    }
  });

export const uploadTripOperation: OutboxOperation = {
  type: 'trip.upload',
  send: async ({client, database}, {subjectId}) => {
    const trip = await tripTable.find(database, subjectId);
    if (trip) {
      await client.put(`/trips/${subjectId}`, trip);
    }
    return 'done';
  },
  recordRefusal,
};

export const uploadPointsOperation: OutboxOperation<{batchIndex: number}> = {
  type: 'trip.uploadPoints',
  send: async ({client, database}, {subjectId, payload: {batchIndex}}) => {
    const points = await fetchTripPoints(database, subjectId, {
      startIndex: batchIndex * POINT_BATCH_SIZE,
      endIndex: (batchIndex + 1) * POINT_BATCH_SIZE,
    });
    await client.put(`/trips/${subjectId}/points/${batchIndex}`, {points});
    return 'done';
  },
  recordRefusal,
};

/** Stores an ended trip, and queues its summary followed by its points. */
export const saveTrip = async (batch: Batch, trip: Trip): Promise<void> => {
  await tripTable.put(batch, [{...trip, refusal: undefined}]);
  await enqueueItem(batch, uploadTripOperation, trip.id);
  for (
    let batchIndex = 0;
    batchIndex * POINT_BATCH_SIZE < trip.pointCount;
    batchIndex++
  ) {
    await enqueueItem(batch, uploadPointsOperation, trip.id, {batchIndex});
  }
};

export const retryTripUpload = (
  {database}: AccountResources,
  tripId: string,
): Promise<void> =>
  writeBatch(database, async batch => {
    const trip = await tripTable.find(database, tripId);
    if (trip) {
      await saveTrip(batch, trip);
    }
  });

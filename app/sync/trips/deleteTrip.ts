import type {Trip} from '@tailspan/core/trips/trip';
import {removeTrip, tripTable} from '../../database/tables/trips';
import {type Batch, writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {discardOutboxItems, enqueueItem, type OutboxOperation} from '../outbox';
import {getGpxDirectory} from './writeGpxFile';

export const deleteTripOperation: OutboxOperation<Trip> = {
  type: 'trip.delete',
  send: async ({client}, {subjectId}) => {
    await client.delete(`/trips/${subjectId}`);
    return 'done';
  },
  recordRefusal: ({database}, {payload: trip}, refusal) =>
    writeBatch(database, batch =>
      tripTable.put(batch, [
        {...trip, refusal: {...refusal, action: 'delete'}},
      ]),
    ),
};

/** Removes every copy of the route from this phone. */
export const eraseLocalTrip = async (
  batch: Batch,
  resources: AccountResources,
  tripId: string,
): Promise<void> => {
  await removeTrip(batch, tripId);
  await discardOutboxItems(batch, tripId);
  batch.afterCommit(() =>
    resources.device.files.deletePath(getGpxDirectory(resources)),
  );
};

/** The trip's catches stay in the journal. */
export const deleteTrip = (
  resources: AccountResources,
  tripId: string,
): Promise<void> =>
  writeBatch(resources.database, async batch => {
    const trip = await tripTable.find(batch.database, tripId);
    if (trip) {
      await eraseLocalTrip(batch, resources, tripId);
      await enqueueItem(batch, deleteTripOperation, tripId, trip);
    }
  });

import type {Trip} from '@tailspan/core/trips/trip';
import {removeTrips, tripTable} from '../../database/tables/trips';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {discardOutboxItems, enqueue, type OutboxOperation} from '../outbox';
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

/** The trip's catches stay in the journal. */
export const deleteTrip = (
  resources: AccountResources,
  tripId: string,
): Promise<void> =>
  writeBatch(resources.database, async batch => {
    const trip = await tripTable.find(batch.database, tripId);
    if (trip) {
      await removeTrips(batch, [tripId]);
      await discardOutboxItems(batch, tripId);
      await enqueue(batch, deleteTripOperation, tripId, trip);
      batch.afterCommit(() =>
        resources.device.files.deletePath(getGpxDirectory(resources)),
      );
    }
  });

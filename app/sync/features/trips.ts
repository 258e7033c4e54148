import type {Trip} from '@tailspan/core/trips/trip';
import {
  findOpenTrip,
  removeTrips,
  tripTable,
} from '../../database/tables/trips';
import {discardOutboxItems, fetchQueuedSubjectIds} from '../outbox';
import type {ChangeApplier, SyncFeature} from '../syncFeature';
import {deleteTripOperation} from '../trips/deleteTrip';
import {uploadPointsOperation, uploadTripOperation} from '../trips/uploadTrip';

const applyTripChanges: ChangeApplier<Trip> = async (
  batch,
  {records, deletedIds},
) => {
  const locallyDeletedIds = await fetchQueuedSubjectIds(
    batch.database,
    deleteTripOperation,
  );
  await tripTable.put(
    batch,
    records.filter(({id}) => !locallyDeletedIds.has(id)),
  );
  await removeTrips(batch, deletedIds);
  for (const tripId of deletedIds) {
    await discardOutboxItems(batch, tripId);
  }
};

export const tripsFeature: SyncFeature = {
  operations: [uploadTripOperation, uploadPointsOperation, deleteTripOperation],
  changeAppliers: {trip: applyTripChanges},
  findActiveTripId: async database =>
    (await findOpenTrip(database))?.id ?? null,
};

import {Q} from '@nozbe/watermelondb';
import type {Trip} from '@tailspan/core/trips/trip';
import {findOpenTrip, tripTable} from '../../database/tables/trips';
import {fetchQueuedSubjectIds} from '../outbox';
import type {ChangeApplier, SyncFeature} from '../syncFeature';
import {deleteTripOperation, eraseLocalTrip} from '../trips/deleteTrip';
import {uploadPointsOperation, uploadTripOperation} from '../trips/uploadTrip';

/** An ended trip never changes, so a stored one is kept as it is, with its refusal. */
const applyTripChanges: ChangeApplier<Trip> = async (
  batch,
  {records, deletedIds},
  resources,
) => {
  const {database} = batch;
  const storedTrips = await tripTable.query(
    database,
    Q.where('id', Q.oneOf(records.map(({id}) => id))),
  );
  const skippedIds = new Set([
    ...storedTrips.map(({id}) => id),
    ...(await fetchQueuedSubjectIds(database, deleteTripOperation)),
  ]);
  await tripTable.put(
    batch,
    records.filter(({id}) => !skippedIds.has(id)),
  );
  for (const tripId of deletedIds) {
    await eraseLocalTrip(batch, resources, tripId);
  }
};

export const tripsFeature: SyncFeature = {
  operations: [uploadTripOperation, uploadPointsOperation, deleteTripOperation],
  changeAppliers: {trip: applyTripChanges},
  findActiveTripId: async database =>
    (await findOpenTrip(database))?.id ?? null,
};

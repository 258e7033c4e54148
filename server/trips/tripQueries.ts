import type {Trip, TripPoint} from '@tailspan/core/trips/trip';
import type {EntityManager} from 'typeorm';
import {NotFoundApiException} from '../http/api.exception';
import {TripEntity} from './trip.entity';
import {TripPointBatchEntity} from './tripPointBatch.entity';

export const toTrip = (row: TripEntity): Trip => ({
  id: row.id,
  startedAt: row.startedAt.toISOString(),
  endedAt: row.endedAt.toISOString(),
  utcOffsetMinutes: row.utcOffsetMinutes,
  durationMs: row.durationMs,
  distanceM: row.distanceM,
  elevationGainM: row.elevationGainM,
  pointCount: row.pointCount,
  route: row.route,
  elevationProfileM: row.elevationProfileM,
});

export const getOwnTrip = async (
  manager: EntityManager,
  userId: string,
  id: string,
): Promise<Trip> => {
  const row = await manager.findOneBy(TripEntity, {userId, id});
  if (!row) {
    throw new NotFoundApiException();
  }
  return toTrip(row);
};

export const listTripPoints = async (
  manager: EntityManager,
  userId: string,
  tripId: string,
): Promise<TripPoint[]> => {
  const batches = await manager.find(TripPointBatchEntity, {
    where: {userId, tripId},
    order: {batchIndex: 'ASC'},
  });
  return batches.flatMap(({points}) => points);
};

/** True for a stored trip and for a deleted one, whose change stays in the sync log. */
export const isTripIdUsed = async (
  manager: EntityManager,
  userId: string,
  id: string,
): Promise<boolean> => {
  const rows = await manager.query<unknown[]>(
    "SELECT 1 FROM sync_changes WHERE user_id = $1 AND kind = 'trip' AND record_id = $2",
    [userId, id],
  );
  return rows.length > 0;
};

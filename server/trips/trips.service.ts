import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {Page, PageQuery} from '@tailspan/core/api/paging';
import type {Trip, TripPoints} from '@tailspan/core/trips/trip';
import type {TripUpload} from '@tailspan/core/trips/tripSchemas';
import {DataSource, In} from 'typeorm';
import {CatchEntity} from '../catches/catch.entity';
import {indexById} from '../database/indexById';
import {findTimePage} from '../database/timePaging';
import {lockUser, recordChange, recordChanges} from '../sync/changeLog';
import {SyncService} from '../sync/sync.service';
import {TripEntity} from './trip.entity';
import {TripPointBatchEntity} from './tripPointBatch.entity';
import {getOwnTrip, isTripIdUsed, listTripPoints, toTrip} from './tripQueries';

@Injectable()
export class TripsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sync: SyncService,
  ) {}

  onModuleInit(): void {
    this.sync.registerLoader('trip', async (userId, ids) => {
      const rows = await this.dataSource.manager.findBy(TripEntity, {
        userId,
        id: In(ids),
      });
      return indexById(rows.map(toTrip));
    });
  }

  listTrips(userId: string, query: PageQuery): Promise<Page<Trip>> {
    return findTimePage(
      this.dataSource.createQueryBuilder(TripEntity, 'trip').where({userId}),
      'startedAt',
      query,
      toTrip,
    );
  }

  getTrip(userId: string, id: string): Promise<Trip> {
    return getOwnTrip(this.dataSource.manager, userId, id);
  }

  async getPoints(userId: string, id: string): Promise<TripPoints> {
    await this.getTrip(userId, id);
    return {points: await listTripPoints(this.dataSource.manager, userId, id)};
  }

  /** A repeat returns the stored trip, and a late upload of a deleted trip is a 404. */
  storeTrip(userId: string, id: string, upload: TripUpload): Promise<Trip> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      if (!(await isTripIdUsed(manager, userId, id))) {
        await manager.insert(TripEntity, {
          ...upload,
          userId,
          id,
          startedAt: new Date(upload.startedAt),
          endedAt: new Date(upload.endedAt),
        });
        await recordChange(manager, userId, 'trip', id);
      }
      return getOwnTrip(manager, userId, id);
    });
  }

  storePointBatch(batch: TripPointBatchEntity): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, batch.userId);
      await getOwnTrip(manager, batch.userId, batch.tripId);
      await manager.upsert(TripPointBatchEntity, batch, [
        'userId',
        'tripId',
        'batchIndex',
      ]);
    });
  }

  /** Logs the deletion even of an unknown id, whose upload may still be in flight. */
  deleteTrip(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      const where = {userId, tripId: id};
      const catches = await manager.find(CatchEntity, {
        select: {id: true},
        where,
      });
      await manager.update(CatchEntity, where, {tripId: null});
      await manager.delete(TripEntity, {userId, id});
      await recordChanges(manager, [
        {userId, kind: 'trip', id},
        ...catches.map(fish => ({userId, kind: 'catch', id: fish.id})),
      ]);
    });
  }
}

import type {CatchErrorCode} from '@tailspan/core/catches/catch';
import type {EntityManager} from 'typeorm';
import {ApiException, NotFoundApiException} from '../http/api.exception';
import {recordChange} from '../sync/changeLog';
import {CatchEntity} from './catch.entity';
import {CatchTombstoneEntity} from './catchTombstone.entity';

export const assertCatchNotDeleted = async (
  manager: EntityManager,
  userId: string,
  catchId: string,
): Promise<void> => {
  if (await manager.existsBy(CatchTombstoneEntity, {userId, catchId})) {
    throw new ApiException<CatchErrorCode>(
      410,
      'catch_deleted',
      'This catch has been deleted',
    );
  }
};

/** Throws a 410 for a catch that the user deleted, and a 404 for any other that is not theirs. */
export const getOwnCatch = async (
  manager: EntityManager,
  userId: string,
  id: string,
): Promise<CatchEntity> => {
  const row = await manager.findOneBy(CatchEntity, {id, userId});
  if (!row) {
    await assertCatchNotDeleted(manager, userId, id);
    throw new NotFoundApiException();
  }
  return row;
};

/** Stores the fields, adds the catch to the sync feed, and returns the new row. Needs the owner's lock. */
export const updateCatch = async (
  manager: EntityManager,
  row: CatchEntity,
  fields: Partial<CatchEntity>,
): Promise<CatchEntity> => {
  await manager.update(CatchEntity, {id: row.id}, fields);
  await recordChange(manager, row.userId, 'catch', row.id);
  return {...row, ...fields};
};

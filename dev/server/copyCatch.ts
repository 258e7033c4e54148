import {randomUUID} from 'node:crypto';
import type {EntityManager} from 'typeorm';
import {CatchEntity} from '../../server/catches/catch.entity';
import {recordChanges} from '../../server/sync/changeLog';

const BATCH_SIZE = 500;
const HOUR_MS = 3_600_000;

/** Adds copies of a measured catch, an hour apart, to its owner's journal and feed. They have no files. */
export const copyCatch = async (
  manager: EntityManager,
  catchId: string,
  copyCount: number,
  getOverrides?: (index: number) => Partial<CatchEntity>,
): Promise<void> => {
  const original = await manager.findOneByOrFail(CatchEntity, {id: catchId});
  const copies = Array.from({length: copyCount}, (_, index) => ({
    ...original,
    id: randomUUID(),
    mediaId: randomUUID(),
    capturedAt: new Date(original.capturedAt.getTime() - (index + 1) * HOUR_MS),
    ...getOverrides?.(index),
  }));
  for (let start = 0; start < copyCount; start += BATCH_SIZE) {
    await manager.insert(CatchEntity, copies.slice(start, start + BATCH_SIZE));
  }
  await recordChanges(
    manager,
    copies.map(({userId, id}) => ({userId, kind: 'catch', id})),
  );
  await manager.query('ANALYZE catches, sync_changes');
};

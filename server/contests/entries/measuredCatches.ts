import {type EntityManager, In} from 'typeorm';
import {CatchEntity} from '../../catches/catch.entity';
import type {EntryEntity} from '../entities/entry.entity';

type MeasuredColumn =
  'lengthMm' | 'girthMm' | 'fingerprint' | 'mediaId' | 'overlayGeometry';

export type MeasuredCatch = CatchEntity & {
  [Column in MeasuredColumn]: NonNullable<CatchEntity[Column]>;
};

export const requireMeasuredCatch = (
  fish: CatchEntity | undefined,
): MeasuredCatch => {
  if (fish?.status !== 'measured') {
    throw new Error(`Expected catch status "measured", got "${fish?.status}"`);
  }
  return fish as MeasuredCatch;
};

/** Returns the catches in the order of entries. Read both under one lock or in one snapshot. */
export const loadEnteredCatches = async (
  manager: EntityManager,
  entries: EntryEntity[],
): Promise<MeasuredCatch[]> => {
  const catchIds = entries.map(({catchId}) => catchId);
  const catches = await manager.findBy(CatchEntity, {id: In(catchIds)});
  return catchIds.map(catchId =>
    requireMeasuredCatch(catches.find(({id}) => id === catchId)),
  );
};

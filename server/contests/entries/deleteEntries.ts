import type {EntityManager, FindOptionsWhere} from 'typeorm';
import {lockContests} from '../contestAccess';
import {recordEntryChanges} from '../contestChanges';
import type {ContestEntity} from '../entities/contest.entity';
import {EntryEntity} from '../entities/entry.entity';
import {updateStanding} from '../leaderboard/standings';

type EntryFilter = FindOptionsWhere<EntryEntity> & {userId: string};

/** The user and the contest must be locked. */
export const deleteEntries = async (
  manager: EntityManager,
  contest: ContestEntity,
  filter: EntryFilter,
): Promise<void> => {
  const where = {...filter, contestId: contest.id};
  const entries = await manager.findBy(EntryEntity, where);
  if (entries.length > 0) {
    await manager.delete(EntryEntity, where);
    await recordEntryChanges(manager, entries);
    await updateStanding(manager, contest, filter.userId);
  }
};

/** The user must be locked. */
export const deleteEntriesInAllContests = async (
  manager: EntityManager,
  filter: EntryFilter,
): Promise<void> => {
  const entries = await manager.findBy(EntryEntity, filter);
  const contestIds = entries.map(({contestId}) => contestId);
  for (const contest of await lockContests(manager, contestIds)) {
    await deleteEntries(manager, contest, filter);
  }
};

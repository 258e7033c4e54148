import {randomUUID} from 'node:crypto';
import {
  calculateStanding,
  selectCountedEntries,
} from '@tailspan/core/contests/ranking';
import {type EntityManager, Not} from 'typeorm';
import {ContestEntity} from '../entities/contest.entity';
import {EntryEntity} from '../entities/entry.entity';
import {StandingEntity} from '../entities/standing.entity';
import {loadEnteredCatches} from '../entries/measuredCatches';

export const loadCountedEntries = async (
  manager: EntityManager,
  {id: contestId, maxCounted}: Pick<ContestEntity, 'id' | 'maxCounted'>,
  userId: string,
): Promise<EntryEntity[]> =>
  selectCountedEntries(
    await manager.findBy(EntryEntity, {
      contestId,
      userId,
      status: Not('rejected'),
    }),
    maxCounted,
  );

/**
 * Call after any change to the angler's entries. The contest must be locked,
 * which makes versions become visible in increasing order.
 */
export const updateStanding = async (
  manager: EntityManager,
  contest: ContestEntity,
  userId: string,
): Promise<void> => {
  const contestId = contest.id;
  const countedEntries = await loadCountedEntries(manager, contest, userId);
  if (countedEntries.length === 0) {
    await manager.delete(StandingEntity, {contestId, userId});
    await manager.update(
      ContestEntity,
      {id: contestId},
      {standingsEpoch: randomUUID()},
    );
    return;
  }

  contest.standingsVersion += 1;
  const {standingsVersion} = contest;
  const standing = calculateStanding(userId, countedEntries);
  const [bestCatch] = await loadEnteredCatches(manager, [countedEntries[0]]);
  await manager.update(ContestEntity, {id: contestId}, {standingsVersion});
  await manager.upsert(
    StandingEntity,
    {
      userId,
      contestId,
      score: standing.score,
      bestScore: standing.bestScore,
      bestCapturedAt: new Date(standing.bestCapturedAtMs),
      bestMediaId: bestCatch.mediaId,
      countedEntryCount: standing.countedEntryCount,
      version: standingsVersion,
    },
    ['userId', 'contestId'],
  );
};

import type {EntityManager} from 'typeorm';
import {enqueueJob} from '../jobs/jobQueue';
import {recordChanges} from '../sync/changeLog';
import type {ContestEntity} from './entities/contest.entity';
import type {EntryEntity} from './entities/entry.entity';
import {MemberEntity} from './entities/member.entity';

export const CONTEST_CHANGE_JOB = 'record_contest_change';

export interface ContestChange {
  contestId: string;
  userIds: string[];
}

/** Locks the users, so a caller that holds a contest's lock must have locked them before it. */
export const recordContestChange = (
  manager: EntityManager,
  {contestId, userIds}: ContestChange,
): Promise<void> =>
  recordChanges(
    manager,
    userIds.map(userId => ({userId, kind: 'contest', id: contestId})),
  );

/** For users whom the transaction has not locked. */
export const enqueueContestChange = (
  manager: EntityManager,
  change: ContestChange,
): Promise<void> => enqueueJob(manager, CONTEST_CHANGE_JOB, change);

/** Reaches the organizer's sync feed at commit, and those of the other members just after. */
export const broadcastContestChange = async (
  manager: EntityManager,
  {id: contestId, ownerId}: ContestEntity,
): Promise<void> => {
  const members = await manager.findBy(MemberEntity, {contestId});
  await recordContestChange(manager, {contestId, userIds: [ownerId]});
  await enqueueContestChange(manager, {
    contestId,
    userIds: members.map(({userId}) => userId).filter(id => id !== ownerId),
  });
};

export const recordEntryChanges = (
  manager: EntityManager,
  entries: EntryEntity[],
): Promise<void> =>
  recordChanges(
    manager,
    entries.map(({userId, id}) => ({userId, kind: 'entry', id})),
  );

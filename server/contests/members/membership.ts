import type {EntityManager} from 'typeorm';
import {hasDisplayName} from '../../accounts/accountQueries';
import {lockUser} from '../../sync/changeLog';
import {ContestException} from '../contest.exception';
import {lockContests} from '../contestAccess';
import {enqueueContestChange, recordContestChange} from '../contestChanges';
import {ContestEntity} from '../entities/contest.entity';
import {MemberEntity} from '../entities/member.entity';
import {RemovalEntity} from '../entities/removal.entity';
import {deleteEntries} from '../entries/deleteEntries';

/** Does nothing for an existing member. The user and the contest must be locked. */
export const addMember = async (
  manager: EntityManager,
  contestId: string,
  userId: string,
): Promise<void> => {
  if (await manager.existsBy(MemberEntity, {contestId, userId})) {
    return;
  }
  if (await manager.existsBy(RemovalEntity, {contestId, userId})) {
    throw new ContestException('removed_from_contest');
  }
  if (!(await hasDisplayName(manager, userId))) {
    throw new ContestException('display_name_required');
  }
  await manager.insert(MemberEntity, {contestId, userId});
  await recordContestChange(manager, {contestId, userIds: [userId]});
};

/** Also deletes the member's entries and standing. The user and the contest must be locked. */
export const deleteMember = async (
  manager: EntityManager,
  contest: ContestEntity,
  userId: string,
): Promise<void> => {
  const contestId = contest.id;
  await deleteEntries(manager, contest, {userId});
  await manager.delete(MemberEntity, {contestId, userId});
  await recordContestChange(manager, {contestId, userIds: [userId]});
};

const transferOrDeleteContest = async (
  manager: EntityManager,
  contestId: string,
): Promise<void> => {
  const successor = await manager.findOne(MemberEntity, {
    where: {contestId},
    order: {joinedAt: 'ASC'},
  });
  if (!successor) {
    await manager.delete(ContestEntity, {id: contestId});
    return;
  }
  await manager.update(
    ContestEntity,
    {id: contestId},
    {ownerId: successor.userId},
  );
  await enqueueContestChange(manager, {contestId, userIds: [successor.userId]});
};

/**
 * Call in the transaction that deletes the account, before its row is deleted.
 * An owned contest passes to its earliest other member, or is deleted if it has none.
 */
export const leaveAllContests = async (
  manager: EntityManager,
  userId: string,
): Promise<void> => {
  await lockUser(manager, userId);
  const memberships = await manager.findBy(MemberEntity, {userId});
  const contestIds = memberships.map(({contestId}) => contestId);
  for (const contest of await lockContests(manager, contestIds)) {
    await deleteMember(manager, contest, userId);
    if (contest.ownerId === userId) {
      await transferOrDeleteContest(manager, contest.id);
    }
  }
};

/** True if both anglers are members of one contest, open or ended. */
export const haveSharedContest = async (
  manager: EntityManager,
  userId: string,
  otherUserId: string,
): Promise<boolean> => {
  const rows = await manager.query<unknown[]>(
    `SELECT 1 FROM contest_members own JOIN contest_members other USING (contest_id)
     WHERE own.user_id = $1 AND other.user_id = $2 LIMIT 1`,
    [userId, otherUserId],
  );
  return rows.length > 0;
};

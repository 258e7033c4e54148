import {
  type AccessLevel,
  getAccessRefusal,
} from '@tailspan/core/contests/access';
import type {ContestRole} from '@tailspan/core/contests/contest';
import {type EntityManager, In} from 'typeorm';
import {
  type PreparedStatement,
  queryPrepared,
} from '../database/preparedStatement';
import {lockUser} from '../sync/changeLog';
import {ContestException} from './contest.exception';
import {ContestEntity} from './entities/contest.entity';

/** The columns that the read routes need, with the requesting angler's role. */
export interface ContestAccess extends Pick<
  ContestEntity,
  | 'id'
  | 'visibility'
  | 'scoring'
  | 'maxCounted'
  | 'standingsVersion'
  | 'standingsEpoch'
> {
  role: ContestRole | null;
}

const SELECT_CONTEST_ACCESS: PreparedStatement = {
  name: 'select_contest_access',
  text: `SELECT id, visibility, scoring, max_counted AS "maxCounted",
       standings_version AS "standingsVersion", standings_epoch AS "standingsEpoch",
       CASE WHEN owner_id = $2 THEN 'organizer' ELSE (
         SELECT 'member' FROM contest_members WHERE contest_id = $1 AND user_id = $2
       ) END AS role
     FROM contests WHERE id = $1`,
};

/** Every leaderboard poll calls this, so it is a single query. */
export const authorizeContest = async (
  manager: EntityManager,
  userId: string,
  contestId: string,
  requiredLevel: AccessLevel,
): Promise<ContestAccess> => {
  const [access] = await queryPrepared<ContestAccess>(
    manager,
    SELECT_CONTEST_ACCESS,
    [contestId, userId],
  );
  const refusal = access
    ? getAccessRefusal(access.visibility, access.role, requiredLevel)
    : 'contest_not_found';
  if (refusal) {
    throw new ContestException(refusal);
  }
  return access;
};

/**
 * Serializes all writes to these contests and their members, entries and
 * standings. To avoid deadlocks, lock users first and contests second.
 */
export const lockContests = (
  manager: EntityManager,
  contestIds: string[],
): Promise<ContestEntity[]> =>
  manager.find(ContestEntity, {
    where: {id: In(contestIds)},
    order: {id: 'ASC'},
    lock: {mode: 'for_no_key_update'},
  });

/** Authorizes under the lock, so that a concurrent removal is seen. */
export const lockAuthorizedContest = async (
  manager: EntityManager,
  userId: string,
  contestId: string,
  requiredLevel: AccessLevel,
): Promise<ContestEntity> => {
  await lockUser(manager, userId);
  const [contest] = await lockContests(manager, [contestId]);
  await authorizeContest(manager, userId, contestId, requiredLevel);
  return contest;
};

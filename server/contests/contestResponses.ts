import type {
  Contest,
  ContestDetails,
  ContestSettings,
} from '@tailspan/core/contests/contest';
import type {EntityManager} from 'typeorm';
import type {ContestEntity} from './entities/contest.entity';

interface MembershipSummary {
  id: string;
  organizerName: string;
  memberCount: number;
  isMember: boolean;
}

export const toContestSettings = (contest: ContestEntity): ContestSettings => ({
  name: contest.name,
  visibility: contest.visibility,
  startAt: contest.startAt.toISOString(),
  endAt: contest.endAt.toISOString(),
  speciesCodes: contest.speciesCodes,
  scoring: contest.scoring,
  maxCounted: contest.maxCounted,
  lateUploadHours: contest.lateUploadHours,
});

export const toContest = (
  contest: ContestEntity,
  userId: string,
  isMember: boolean,
): Contest => {
  const common = {id: contest.id, ...toContestSettings(contest)};
  return contest.ownerId === userId
    ? {...common, role: 'organizer', inviteCode: contest.inviteCode}
    : {...common, role: isMember ? 'member' : null, inviteCode: null};
};

/** Keeps the order of contests, and omits any that was deleted since it was read. */
export const loadContestDetails = async (
  manager: EntityManager,
  userId: string,
  contests: ContestEntity[],
): Promise<ContestDetails[]> => {
  const summaries = await manager.query<MembershipSummary[]>(
    `SELECT contests.id, users.display_name AS "organizerName", membership.*
     FROM contests JOIN users ON users.id = contests.owner_id, LATERAL (
       SELECT count(*)::integer AS "memberCount", bool_or(user_id = $2) AS "isMember"
       FROM contest_members WHERE contest_id = contests.id
     ) membership
     WHERE contests.id = ANY($1)`,
    [contests.map(contest => contest.id), userId],
  );
  return contests.flatMap(contest => {
    const summary = summaries.find(({id}) => id === contest.id);
    return summary
      ? {
          ...toContest(contest, userId, summary.isMember),
          organizerName: summary.organizerName,
          memberCount: summary.memberCount,
          areRulesLocked: contest.areRulesLocked,
        }
      : [];
  });
};

/** The contest must be locked by, or created in, the manager's transaction. */
export const loadLockedContestDetails = async (
  manager: EntityManager,
  userId: string,
  contest: ContestEntity,
): Promise<ContestDetails> =>
  (await loadContestDetails(manager, userId, [contest]))[0];

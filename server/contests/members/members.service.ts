import {Injectable} from '@nestjs/common';
import type {Page} from '@tailspan/core/api/paging';
import type {
  ContestDetails,
  ContestMember,
} from '@tailspan/core/contests/contest';
import {
  createOffsetPage,
  getPageOffset,
} from '@tailspan/core/contests/offsetPaging';
import {getContestPhase} from '@tailspan/core/contests/phase';
import type {SearchPageQuery} from '@tailspan/core/contests/schemas';
import {DataSource, type EntityManager} from 'typeorm';
import {
  type RateLimit,
  RateLimiterService,
} from '../../rate-limits/rateLimiter.service';
import {lockUser, lockUsers} from '../../sync/changeLog';
import {ContestException} from '../contest.exception';
import {authorizeContest, lockAuthorizedContest} from '../contestAccess';
import {loadLockedContestDetails, toContestSettings} from '../contestResponses';
import {ContestEntity} from '../entities/contest.entity';
import {EntryEntity} from '../entities/entry.entity';
import {MemberEntity} from '../entities/member.entity';
import {RemovalEntity} from '../entities/removal.entity';
import {rejectPictures} from '../entries/pictureScreening';
import {addMember, deleteMember} from './membership';

const WRONG_CODE_WINDOW_SECONDS = 15 * 60;

const WRONG_CODES_BY_ACCOUNT: RateLimit = {
  name: 'invite-code-account',
  maxCount: 5,
  windowSeconds: WRONG_CODE_WINDOW_SECONDS,
};

// Higher, because a whole club can join from one network at once.
const WRONG_CODES_BY_ADDRESS: RateLimit = {
  name: 'invite-code-address',
  maxCount: 50,
  windowSeconds: WRONG_CODE_WINDOW_SECONDS,
};

const joinContest = async (
  manager: EntityManager,
  userId: string,
  contest: ContestEntity,
): Promise<ContestDetails> => {
  if (getContestPhase(toContestSettings(contest), Date.now()) === 'closed') {
    throw new ContestException('contest_closed');
  }
  await addMember(manager, contest.id, userId);
  return loadLockedContestDetails(manager, userId, contest);
};

@Injectable()
export class MembersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  /** Counts the attempt before the lookup, so that parallel guesses cannot pass the limit. */
  async joinByInviteCode(
    userId: string,
    clientAddress: string,
    inviteCode: string,
  ): Promise<ContestDetails> {
    await this.rateLimiter.consume(WRONG_CODES_BY_ACCOUNT, userId);
    await this.rateLimiter.consume(WRONG_CODES_BY_ADDRESS, clientAddress);
    const details = await this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      const contest = await manager.findOne(ContestEntity, {
        where: {inviteCode},
        lock: {mode: 'for_no_key_update'},
      });
      if (!contest) {
        throw new ContestException('invite_code_unknown');
      }
      return joinContest(manager, userId, contest);
    });
    await this.rateLimiter.refund(WRONG_CODES_BY_ACCOUNT, userId);
    await this.rateLimiter.refund(WRONG_CODES_BY_ADDRESS, clientAddress);
    return details;
  }

  joinPublicContest(
    userId: string,
    contestId: string,
  ): Promise<ContestDetails> {
    return this.dataSource.transaction(async manager => {
      const contest = await lockAuthorizedContest(
        manager,
        userId,
        contestId,
        'viewer',
      );
      return joinContest(manager, userId, contest);
    });
  }

  leaveContest(userId: string, contestId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const contest = await lockAuthorizedContest(
        manager,
        userId,
        contestId,
        'viewer',
      );
      if (contest.ownerId === userId) {
        throw new ContestException('organizer_cannot_leave');
      }
      await deleteMember(manager, contest, userId);
    });
  }

  removeMember(
    organizerId: string,
    contestId: string,
    userId: string,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockUsers(manager, [organizerId, userId]);
      const contest = await lockAuthorizedContest(
        manager,
        organizerId,
        contestId,
        'organizer',
      );
      if (userId === organizerId) {
        throw new ContestException('organizer_cannot_leave');
      }
      if (await manager.existsBy(MemberEntity, {contestId, userId})) {
        await manager.insert(RemovalEntity, {contestId, userId});
        await rejectPictures(
          manager,
          await manager.findBy(EntryEntity, {contestId, userId}),
        );
        await deleteMember(manager, contest, userId);
      }
    });
  }

  async listMembers(
    organizerId: string,
    contestId: string,
    query: SearchPageQuery,
  ): Promise<Page<ContestMember>> {
    const {manager} = this.dataSource;
    await authorizeContest(manager, organizerId, contestId, 'organizer');
    const rows = await manager.query<
      Array<{anglerId: string; displayName: string; joinedAt: Date}>
    >(
      `SELECT user_id AS "anglerId", display_name AS "displayName", joined_at AS "joinedAt"
       FROM contest_members JOIN users ON users.id = user_id
       WHERE contest_id = $1 AND strpos(lower(display_name), lower($2)) > 0
       ORDER BY joined_at, user_id OFFSET $3 LIMIT $4`,
      [contestId, query.search, getPageOffset(query), query.limit + 1],
    );
    const members = rows.map((row): ContestMember => ({
      ...row,
      role: row.anglerId === organizerId ? 'organizer' : 'member',
      joinedAt: row.joinedAt.toISOString(),
    }));
    return createOffsetPage(members, query);
  }
}

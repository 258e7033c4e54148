import {randomInt, randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import type {Page} from '@tailspan/core/api/paging';
import {
  type ContestDetails,
  type ContestSettings,
} from '@tailspan/core/contests/contest';
import {getEditRefusal} from '@tailspan/core/contests/editRules';
import {createInviteCode} from '@tailspan/core/contests/inviteCode';
import {
  createOffsetPage,
  getPageOffset,
} from '@tailspan/core/contests/offsetPaging';
import type {
  NewContest,
  SearchPageQuery,
} from '@tailspan/core/contests/schemas';
import {DataSource, type EntityManager, In, MoreThan, Raw} from 'typeorm';
import {
  type RateLimit,
  RateLimiterService,
} from '../rate-limits/rateLimiter.service';
import {SpeciesEntity} from '../species/species.entity';
import {lockUser} from '../sync/changeLog';
import {ContestException} from './contest.exception';
import {authorizeContest, lockAuthorizedContest} from './contestAccess';
import {broadcastContestChange, recordContestChange} from './contestChanges';
import {loadContestDetails, loadLockedContestDetails} from './contestResponses';
import {ContestEntity} from './entities/contest.entity';
import {MemberEntity} from './entities/member.entity';
import {addMember} from './members/membership';

const CREATION_LIMIT: RateLimit = {
  name: 'contest-creation',
  maxCount: 30,
  windowSeconds: 60 * 60,
};

const generateInviteCode = async (manager: EntityManager): Promise<string> => {
  let inviteCode: string;
  do {
    inviteCode = createInviteCode(randomInt);
  } while (await manager.existsBy(ContestEntity, {inviteCode}));
  return inviteCode;
};

const applySettings = async (
  manager: EntityManager,
  contest: ContestEntity,
  settings: ContestSettings,
): Promise<void> => {
  const speciesCodes = [...new Set(settings.speciesCodes)];
  // A code that the contest already has stays valid after the species table is replaced.
  const addedCodes = speciesCodes.filter(
    code => !contest.speciesCodes.includes(code),
  );
  if (
    (await manager.countBy(SpeciesEntity, {code: In(addedCodes)})) <
    addedCodes.length
  ) {
    throw new ContestException('species_not_found');
  }
  Object.assign(contest, settings, {
    speciesCodes,
    startAt: new Date(settings.startAt),
    endAt: new Date(settings.endAt),
    inviteCode:
      settings.visibility === 'private'
        ? (contest.inviteCode ?? (await generateInviteCode(manager)))
        : null,
  });
};

@Injectable()
export class ContestsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  async listOwnContests(userId: string): Promise<ContestDetails[]> {
    const {manager} = this.dataSource;
    const memberships = await manager.findBy(MemberEntity, {userId});
    const contests = await manager.find(ContestEntity, {
      where: {id: In(memberships.map(({contestId}) => contestId))},
      order: {endAt: 'DESC', id: 'ASC'},
    });
    return loadContestDetails(manager, userId, contests);
  }

  async listPublicContests(
    userId: string,
    query: SearchPageQuery,
  ): Promise<Page<ContestDetails>> {
    const {manager} = this.dataSource;
    const contests = await manager.find(ContestEntity, {
      where: {
        visibility: 'public',
        endAt: MoreThan(new Date()),
        name: Raw(name => `strpos(lower(${name}), lower(:search)) > 0`, {
          search: query.search,
        }),
      },
      order: {endAt: 'ASC', id: 'ASC'},
      skip: getPageOffset(query),
      take: query.limit + 1,
    });
    return createOffsetPage(
      await loadContestDetails(manager, userId, contests),
      query,
    );
  }

  getContest(userId: string, contestId: string): Promise<ContestDetails> {
    return this.dataSource.transaction('REPEATABLE READ', async manager => {
      await authorizeContest(manager, userId, contestId, 'viewer');
      const contests = await manager.findBy(ContestEntity, {id: contestId});
      return (await loadContestDetails(manager, userId, contests))[0];
    });
  }

  async createContest(
    userId: string,
    {id, ...settings}: NewContest,
  ): Promise<ContestDetails> {
    await this.rateLimiter.consume(CREATION_LIMIT, userId);
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      const existingContest = await manager.findOneBy(ContestEntity, {id});
      if (existingContest?.ownerId === userId) {
        // A repeat after a lost response can carry settings that were corrected meanwhile.
        return this.replaceSettings(manager, userId, id, settings);
      }
      if (existingContest) {
        throw new ContestException('id_conflict');
      }
      const contest = manager.create(ContestEntity, {
        id,
        ownerId: userId,
        speciesCodes: [],
        standingsEpoch: randomUUID(),
      });
      await applySettings(manager, contest, settings);
      await manager.insert(ContestEntity, contest);
      await addMember(manager, id, userId);
      return loadLockedContestDetails(manager, userId, contest);
    });
  }

  editContest(
    userId: string,
    contestId: string,
    settings: ContestSettings,
  ): Promise<ContestDetails> {
    return this.dataSource.transaction(manager =>
      this.replaceSettings(manager, userId, contestId, settings),
    );
  }

  replaceInviteCode(
    userId: string,
    contestId: string,
  ): Promise<ContestDetails> {
    return this.dataSource.transaction(async manager => {
      const contest = await lockAuthorizedContest(
        manager,
        userId,
        contestId,
        'organizer',
      );
      if (contest.visibility === 'private') {
        contest.inviteCode = await generateInviteCode(manager);
        await manager.save(contest);
        await recordContestChange(manager, {contestId, userIds: [userId]});
      }
      return loadLockedContestDetails(manager, userId, contest);
    });
  }

  deleteContest(userId: string, contestId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const contest = await lockAuthorizedContest(
        manager,
        userId,
        contestId,
        'organizer',
      );
      await broadcastContestChange(manager, contest);
      await manager.delete(ContestEntity, {id: contestId});
    });
  }

  private async replaceSettings(
    manager: EntityManager,
    userId: string,
    contestId: string,
    settings: ContestSettings,
  ): Promise<ContestDetails> {
    const contest = await lockAuthorizedContest(
      manager,
      userId,
      contestId,
      'organizer',
    );
    const details = await loadLockedContestDetails(manager, userId, contest);
    const refusal = getEditRefusal(details, settings, Date.now());
    if (refusal) {
      throw new ContestException(refusal);
    }
    await applySettings(manager, contest, settings);
    await manager.save(contest);
    await broadcastContestChange(manager, contest);
    return loadLockedContestDetails(manager, userId, contest);
  }
}

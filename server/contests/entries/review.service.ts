import {Injectable} from '@nestjs/common';
import type {Page, PageQuery} from '@tailspan/core/api/paging';
import type {EntryEvidence, FlaggedEntry} from '@tailspan/core/contests/entry';
import {
  createOffsetPage,
  getPageOffset,
} from '@tailspan/core/contests/offsetPaging';
import {DataSource, type EntityManager, In} from 'typeorm';
import {UserEntity} from '../../accounts/user.entity';
import {indexById} from '../../database/indexById';
import {NotFoundApiException} from '../../http/api.exception';
import {MediaUrlsService} from '../../media/mediaUrls.service';
import {lockUsers} from '../../sync/changeLog';
import {ContestException} from '../contest.exception';
import {authorizeContest, lockAuthorizedContest} from '../contestAccess';
import {recordEntryChanges} from '../contestChanges';
import {EntryEntity} from '../entities/entry.entity';
import {updateStanding} from '../leaderboard/standings';
import {toSharedEntry} from './entryResponses';
import {loadEnteredCatches} from './measuredCatches';
import {rejectPictures} from './pictureScreening';

/** Reads the entry twice: first to learn which angler to lock, then under the locks. */
const lockEntry = async (
  manager: EntityManager,
  organizerId: string,
  contestId: string,
  entryId: string,
) => {
  const findEntry = () =>
    manager.findOneBy(EntryEntity, {id: entryId, contestId});
  const anglerId = (await findEntry())?.userId;
  await lockUsers(manager, anglerId ? [organizerId, anglerId] : [organizerId]);
  const contest = await lockAuthorizedContest(
    manager,
    organizerId,
    contestId,
    'organizer',
  );
  const entry = anglerId && (await findEntry());
  if (!entry) {
    throw new NotFoundApiException();
  }
  return {contest, entry};
};

@Injectable()
export class ReviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly mediaUrls: MediaUrlsService,
  ) {}

  listFlaggedEntries(
    organizerId: string,
    contestId: string,
    query: PageQuery,
  ): Promise<Page<FlaggedEntry>> {
    return this.dataSource.transaction('REPEATABLE READ', async manager => {
      await authorizeContest(manager, organizerId, contestId, 'organizer');
      const entries = await manager.find(EntryEntity, {
        where: {contestId, status: 'flagged'},
        order: {submittedAt: 'ASC', id: 'ASC'},
        skip: getPageOffset(query),
        take: query.limit + 1,
      });
      const lookAlikes = await manager.findBy(EntryEntity, {
        id: In(entries.flatMap(entry => entry.lookAlikeEntryId ?? [])),
      });
      const evidence = await this.loadEvidence(manager, entries);
      const lookAlikeEvidence = await this.loadEvidence(manager, lookAlikes);
      const flaggedEntries = entries.map((entry, index) => ({
        ...evidence[index],
        flags: entry.flags,
        lookAlike:
          lookAlikeEvidence.find(({id}) => id === entry.lookAlikeEntryId) ??
          null,
      }));
      return createOffsetPage(flaggedEntries, query);
    });
  }

  approveEntry(
    organizerId: string,
    contestId: string,
    entryId: string,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const {entry} = await lockEntry(manager, organizerId, contestId, entryId);
      if (entry.status === 'rejected') {
        throw new ContestException('entry_rejected');
      }
      await manager.update(EntryEntity, {id: entryId}, {status: 'accepted'});
    });
  }

  rejectEntry(
    organizerId: string,
    contestId: string,
    entryId: string,
    rejectionReason: string,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const {contest, entry} = await lockEntry(
        manager,
        organizerId,
        contestId,
        entryId,
      );
      await manager.update(
        EntryEntity,
        {id: entryId},
        {status: 'rejected', rejectionReason},
      );
      await rejectPictures(manager, [entry]);
      await updateStanding(manager, contest, entry.userId);
      await recordEntryChanges(manager, [entry]);
    });
  }

  private async loadEvidence(
    manager: EntityManager,
    entries: EntryEntity[],
  ): Promise<EntryEvidence[]> {
    const catches = await loadEnteredCatches(manager, entries);
    const users = indexById(
      await manager.findBy(UserEntity, {
        id: In(entries.map(({userId}) => userId)),
      }),
    );
    return entries.map((entry, index) => ({
      ...toSharedEntry(entry, catches[index], this.mediaUrls),
      anglerId: entry.userId,
      displayName: users.get(entry.userId)?.displayName ?? '',
      capturedAt: entry.capturedAt.toISOString(),
      suggestedSpeciesCodes: catches[index].speciesCandidates.map(
        ({code}) => code,
      ),
      clockOffsetMs: catches[index].clockOffsetMs,
    }));
  }
}

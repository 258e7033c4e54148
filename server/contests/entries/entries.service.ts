import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {Entry} from '@tailspan/core/contests/entry';
import {DataSource, Not} from 'typeorm';
import {CatchEntity} from '../../catches/catch.entity';
import {CatchLifecycleService} from '../../catches/catchLifecycle.service';
import {NotFoundApiException} from '../../http/api.exception';
import {ContestException} from '../contest.exception';
import {authorizeContest, lockAuthorizedContest} from '../contestAccess';
import {recordEntryChanges} from '../contestChanges';
import {ContestEntity} from '../entities/contest.entity';
import {EntryEntity} from '../entities/entry.entity';
import {updateStanding} from '../leaderboard/standings';
import {buildEntry} from './buildEntry';
import {deleteEntries, deleteEntriesInAllContests} from './deleteEntries';
import {toEntry} from './entryResponses';

@Injectable()
export class EntriesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly catchLifecycle: CatchLifecycleService,
  ) {}

  onModuleInit(): void {
    // A rejected entry stays, so that the angler can still read the reason.
    this.catchLifecycle.addListener('speciesEdited', (manager, {id, userId}) =>
      deleteEntriesInAllContests(manager, {
        userId,
        catchId: id,
        status: Not('rejected'),
      }),
    );
    this.catchLifecycle.addListener('deleting', (manager, {id, userId}) =>
      deleteEntriesInAllContests(manager, {userId, catchId: id}),
    );
  }

  async listOwnEntries(userId: string, contestId: string): Promise<Entry[]> {
    const {manager} = this.dataSource;
    await authorizeContest(manager, userId, contestId, 'member');
    const entries = await manager.find(EntryEntity, {
      where: {contestId, userId},
      order: {submittedAt: 'ASC'},
    });
    return entries.map(toEntry);
  }

  /** A repeat returns the existing entry, also after the contest has closed. */
  submitEntry(
    userId: string,
    contestId: string,
    catchId: string,
  ): Promise<Entry> {
    // Read before the lock, so that waiting for it cannot make an entry late.
    const submittedAt = new Date();
    return this.dataSource.transaction(async manager => {
      const contest = await lockAuthorizedContest(
        manager,
        userId,
        contestId,
        'member',
      );
      const existingEntry = await manager.findOneBy(EntryEntity, {
        contestId,
        catchId,
        userId,
      });
      if (existingEntry) {
        return toEntry(existingEntry);
      }
      const fish = await manager.findOneBy(CatchEntity, {id: catchId, userId});
      if (!fish) {
        throw new NotFoundApiException();
      }
      const entry = await buildEntry(manager, contest, fish, submittedAt);
      await manager.insert(EntryEntity, entry);
      await manager.update(
        ContestEntity,
        {id: contestId, areRulesLocked: false},
        {areRulesLocked: true},
      );
      await updateStanding(manager, contest, userId);
      await recordEntryChanges(manager, [entry]);
      return toEntry(entry);
    });
  }

  withdrawEntry(
    userId: string,
    contestId: string,
    entryId: string,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const contest = await lockAuthorizedContest(
        manager,
        userId,
        contestId,
        'member',
      );
      if (
        await manager.existsBy(EntryEntity, {
          id: entryId,
          userId,
          status: 'rejected',
        })
      ) {
        throw new ContestException('entry_rejected');
      }
      await deleteEntries(manager, contest, {id: entryId, userId});
    });
  }
}

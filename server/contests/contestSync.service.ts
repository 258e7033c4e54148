import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {Contest} from '@tailspan/core/contests/contest';
import type {Entry} from '@tailspan/core/contests/entry';
import {DataSource, In} from 'typeorm';
import {indexById} from '../database/indexById';
import {JobRunnerService} from '../jobs/jobRunner.service';
import {SyncService} from '../sync/sync.service';
import {
  CONTEST_CHANGE_JOB,
  type ContestChange,
  recordContestChange,
} from './contestChanges';
import {toContest} from './contestResponses';
import {ContestEntity} from './entities/contest.entity';
import {EntryEntity} from './entities/entry.entity';
import {MemberEntity} from './entities/member.entity';
import {toEntry} from './entries/entryResponses';

/** Puts an angler's contests and own entries in their sync feed. */
@Injectable()
export class ContestSyncService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunnerService,
    private readonly sync: SyncService,
  ) {}

  onModuleInit(): void {
    this.sync.registerLoader('contest', (userId, ids) =>
      this.loadContests(userId, ids),
    );
    this.sync.registerLoader('entry', (userId, ids) =>
      this.loadEntries(userId, ids),
    );
    this.jobRunner.registerHandler<ContestChange>(CONTEST_CHANGE_JOB, change =>
      this.dataSource.transaction(manager =>
        recordContestChange(manager, change),
      ),
    );
  }

  private async loadContests(
    userId: string,
    ids: string[],
  ): Promise<Map<string, Contest>> {
    const {manager} = this.dataSource;
    const memberships = await manager.findBy(MemberEntity, {
      userId,
      contestId: In(ids),
    });
    const contests = await manager.findBy(ContestEntity, {
      id: In(memberships.map(({contestId}) => contestId)),
    });
    return indexById(contests.map(contest => toContest(contest, userId, true)));
  }

  private async loadEntries(
    userId: string,
    ids: string[],
  ): Promise<Map<string, Entry>> {
    const entries = await this.dataSource.manager.findBy(EntryEntity, {
      userId,
      id: In(ids),
    });
    return indexById(entries.map(toEntry));
  }
}

import {Injectable} from '@nestjs/common';
import type {PageQuery} from '@tailspan/core/api/paging';
import type {
  CountedEntries,
  Leaderboard,
  LeaderboardRow,
} from '@tailspan/core/contests/leaderboard';
import {
  getPageOffset,
  sliceOffsetPage,
} from '@tailspan/core/contests/offsetPaging';
import {
  createResultsTable,
  type ResultEntry,
} from '@tailspan/core/contests/results';
import {DataSource} from 'typeorm';
import {formatCsv} from '../../csv/csvWriter';
import {MediaUrlsService} from '../../media/mediaUrls.service';
import {authorizeContest} from '../contestAccess';
import {EntryEntity} from '../entities/entry.entity';
import {toSharedEntry} from '../entries/entryResponses';
import {loadEnteredCatches} from '../entries/measuredCatches';
import {type RankedStanding, RankingCacheService} from './rankingCache.service';
import {loadCountedEntries} from './standings';

@Injectable()
export class LeaderboardService {
  // Saves signing every row on every poll. A standing leaves the ranking cache long before its URL expires.
  private readonly thumbnailUrls = new WeakMap<RankedStanding, string>();

  constructor(
    private readonly dataSource: DataSource,
    private readonly mediaUrls: MediaUrlsService,
    private readonly rankingCache: RankingCacheService,
  ) {}

  async getLeaderboard(
    userId: string,
    contestId: string,
    query: PageQuery,
  ): Promise<Leaderboard> {
    const {manager} = this.dataSource;
    const contest = await authorizeContest(
      manager,
      userId,
      contestId,
      'viewer',
    );
    const {standings, indexByAnglerId} =
      await this.rankingCache.getRanking(contest);
    const {items, nextCursor} = sliceOffsetPage(standings, query);
    const firstRank = getPageOffset(query) + 1;
    const ownIndex = indexByAnglerId.get(userId);
    return {
      items: items.map((standing, index) =>
        this.toRow(standing, firstRank + index),
      ),
      nextCursor,
      scoring: contest.scoring,
      rankedAnglerCount: standings.length,
      ownRow:
        ownIndex === undefined
          ? null
          : this.toRow(standings[ownIndex], ownIndex + 1),
      flaggedEntryCount:
        contest.role === 'organizer'
          ? await manager.countBy(EntryEntity, {contestId, status: 'flagged'})
          : null,
    };
  }

  getCountedEntries(
    userId: string,
    contestId: string,
    anglerId: string,
  ): Promise<CountedEntries> {
    return this.dataSource.transaction('REPEATABLE READ', async manager => {
      const contest = await authorizeContest(
        manager,
        userId,
        contestId,
        'viewer',
      );
      const entries = await loadCountedEntries(manager, contest, anglerId);
      const catches = await loadEnteredCatches(manager, entries);
      return {
        entries: entries.map((entry, index) =>
          toSharedEntry(entry, catches[index], this.mediaUrls),
        ),
      };
    });
  }

  async exportResults(userId: string, contestId: string): Promise<string> {
    const {manager} = this.dataSource;
    const contest = await authorizeContest(
      manager,
      userId,
      contestId,
      'organizer',
    );
    const entries = await manager.query<ResultEntry[]>(
      `SELECT contest_entries.id, user_id AS "anglerId", display_name AS "displayName",
         species_name AS "speciesName", length_mm AS "lengthMm", score,
         date_part('epoch', captured_at) * 1000 AS "capturedAtMs"
       FROM contest_entries JOIN users ON users.id = user_id
       WHERE contest_id = $1 AND status <> 'rejected'`,
      [contestId],
    );
    const {columns, rows} = createResultsTable(contest, entries);
    return formatCsv(columns, rows);
  }

  private toRow(standing: RankedStanding, rank: number): LeaderboardRow {
    return {
      rank,
      anglerId: standing.anglerId,
      displayName: standing.displayName,
      score: standing.score,
      countedEntryCount: standing.countedEntryCount,
      thumbnailUrl: this.getThumbnailUrl(standing),
    };
  }

  private getThumbnailUrl(standing: RankedStanding): string {
    const url =
      this.thumbnailUrls.get(standing) ??
      this.mediaUrls.getSharedUrl(standing.bestMediaId, 'thumbnail');
    this.thumbnailUrls.set(standing, url);
    return url;
  }
}

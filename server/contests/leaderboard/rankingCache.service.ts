import {Injectable} from '@nestjs/common';
import {LEADERBOARD_POLL_INTERVAL_MS} from '@tailspan/core/contests/leaderboard';
import {rankStandings, type Standing} from '@tailspan/core/contests/ranking';
import {LRUCache} from 'lru-cache';
import {DataSource} from 'typeorm';
import type {ContestAccess} from '../contestAccess';

const MAX_CACHED_RANKING_COUNT = 500;

export interface RankedStanding extends Standing {
  displayName: string;
  bestMediaId: string;
}

export interface Ranking {
  /** Sorted by rank. */
  standings: RankedStanding[];
  indexByAnglerId: Map<string, number>;
}

interface CachedRanking {
  version: number;
  /** A promise, so that concurrent polls share one load. */
  ranking: Promise<Ranking>;
}

/**
 * Keeps rankings in this process's memory. Each request brings the contest's
 * current version from PostgreSQL, so a write by any process is seen at once
 * and only the standings written since the cached version are read.
 */
@Injectable()
export class RankingCacheService {
  // A changed display name has no version; the expiry picks it up.
  private readonly cache = new LRUCache<string, CachedRanking>({
    max: MAX_CACHED_RANKING_COUNT,
    ttl: LEADERBOARD_POLL_INTERVAL_MS,
    ttlAutopurge: true,
    noUpdateTTL: true,
  });

  constructor(private readonly dataSource: DataSource) {}

  getRanking({
    id,
    standingsEpoch,
    standingsVersion,
  }: ContestAccess): Promise<Ranking> {
    const cached = this.cache.get(standingsEpoch);
    if (cached && cached.version >= standingsVersion) {
      return cached.ranking;
    }
    const ranking = this.loadRanking(id, cached);
    this.cache.set(standingsEpoch, {version: standingsVersion, ranking});
    ranking.catch(() => this.cache.delete(standingsEpoch));
    return ranking;
  }

  private async loadRanking(
    contestId: string,
    cached: CachedRanking | undefined,
  ): Promise<Ranking> {
    const cachedStandings = (await cached?.ranking)?.standings ?? [];
    const changedStandings = await this.dataSource.query<RankedStanding[]>(
      `SELECT user_id AS "anglerId", display_name AS "displayName", score,
         best_score AS "bestScore", best_media_id AS "bestMediaId",
         date_part('epoch', best_captured_at) * 1000 AS "bestCapturedAtMs",
         counted_entry_count AS "countedEntryCount"
       FROM contest_standings JOIN users ON users.id = user_id
       WHERE contest_id = $1 AND version > $2`,
      [contestId, cached?.version ?? 0],
    );
    const changedIds = new Set(changedStandings.map(({anglerId}) => anglerId));
    const standings = rankStandings([
      ...cachedStandings.filter(({anglerId}) => !changedIds.has(anglerId)),
      ...changedStandings,
    ]);
    return {
      standings,
      indexByAnglerId: new Map(
        standings.map(({anglerId}, index) => [anglerId, index]),
      ),
    };
  }
}

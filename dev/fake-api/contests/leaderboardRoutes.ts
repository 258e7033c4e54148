import {parseInput} from '@tailspan/core/api/parseInput';
import type {
  CountedEntries,
  Leaderboard,
  LeaderboardRow,
} from '@tailspan/core/contests/leaderboard';
import {sliceOffsetPage} from '@tailspan/core/contests/offsetPaging';
import {rankEntries} from '@tailspan/core/contests/ranking';
import {createResultsTable} from '@tailspan/core/contests/results';
import {leaderboardQuerySchema} from '@tailspan/core/contests/schemas';
import {formatCsv} from '../../../server/csv/csvWriter';
import type {RegisterContestRoutes} from './contestRegistry';
import type {FakeContest} from './fakeContest';

const listScoredEntries = (contest: FakeContest) =>
  [...contest.entries.values()]
    .filter(({record}) => !record.rejectionReason)
    .map(entry => ({
      ...entry,
      ...entry.shared,
      displayName: contest.getDisplayName(entry.anglerId),
      capturedAtMs: Date.parse(entry.capturedAt),
    }));

const rankContest = (contest: FakeContest) =>
  rankEntries(listScoredEntries(contest), contest.settings.maxCounted);

const listRows = (contest: FakeContest): LeaderboardRow[] =>
  rankContest(contest).map(({anglerId, score, countedEntries}, index) => ({
    rank: index + 1,
    anglerId,
    displayName: countedEntries[0].displayName,
    score,
    countedEntryCount: countedEntries.length,
    thumbnailUrl: countedEntries[0].thumbnailUrl,
  }));

export const registerLeaderboardRoutes: RegisterContestRoutes = (
  router,
  registry,
) => {
  router.get('/contests/:id/leaderboard', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'viewer');
    const query = parseInput(leaderboardQuerySchema, {...request.query});
    const rows = listRows(contest);
    const flaggedEntries = [...contest.entries.values()].filter(
      ({pendingFlags}) => pendingFlags.length > 0,
    );
    response.json({
      ...sliceOffsetPage(rows, query),
      scoring: contest.settings.scoring,
      rankedAnglerCount: rows.length,
      ownRow: rows.find(row => row.anglerId === anglerId) ?? null,
      flaggedEntryCount:
        anglerId === contest.ownerId ? flaggedEntries.length : null,
    } satisfies Leaderboard);
  });

  router.get('/contests/:id/leaderboard/:anglerId', (request, response) => {
    const {contest} = registry.authorize(request, 'viewer');
    const standing = rankContest(contest).find(
      ({anglerId}) => anglerId === request.params.anglerId,
    );
    response.json({
      entries: standing?.countedEntries.map(({shared}) => shared) ?? [],
    } satisfies CountedEntries);
  });

  router.get('/contests/:id/results.csv', (request, response) => {
    const {contest} = registry.authorize(request, 'organizer');
    const {columns, rows} = createResultsTable(
      contest.settings,
      listScoredEntries(contest),
    );
    response.attachment('results.csv').send(formatCsv(columns, rows));
  });
};

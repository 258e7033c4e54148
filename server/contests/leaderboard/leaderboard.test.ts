import {parse as parseCsv} from 'csv-parse/sync';
import {signInClub} from '../../../dev/contests/testClub';
import {
  createTestContest,
  getInstantFromNow,
  type TestContest,
} from '../../../dev/contests/testContest';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {authorizeContest} from '../contestAccess';
import {RankingCacheService} from './rankingCache.service';

let contest: TestContest;
let server: DevServer;
let organizer, ana, ben;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({organizer, ana, ben} = await signInClub(server));
  contest = await createTestContest(organizer, [ana, ben], {maxCounted: 2});
});

describe('ranking', () => {
  test('sums only the best maxCounted entries', async () => {
    for (const lengthMm of [300, 500.4, 400.4]) {
      await contest.addEntry(ana, {lengthMm});
    }

    expect(await contest.getScores()).toEqual([['Ana', 900]]);
  });

  test('counts the next best entry once a catch is deleted', async () => {
    const bestEntry = await contest.addEntry(ana, {lengthMm: 500});
    await contest.addEntry(ana, {lengthMm: 400});
    await contest.addEntry(ana, {lengthMm: 300});

    await ana.api.delete(`/catches/${bestEntry.catchId}`);

    expect(await contest.getScores()).toEqual([['Ana', 700]]);
  });

  test('gives a tie to the earlier capture, not the earlier submission', async () => {
    await contest.addEntry(
      ana,
      {lengthMm: 400},
      {capturedAt: getInstantFromNow(-1)},
    );
    await contest.addEntry(
      ben,
      {lengthMm: 400},
      {capturedAt: getInstantFromNow(-2)},
    );

    expect(await contest.getScores()).toEqual([
      ['Ben', 400],
      ['Ana', 400],
    ]);
  });

  test("shows the thumbnail of the angler's best catch", async () => {
    const bestCatch = await ana.uploadCatch({result: {lengthMm: 500}});
    await contest.postEntry(ana, bestCatch.id);
    await contest.addEntry(ana, {lengthMm: 300});

    const {items} = await contest.getLeaderboard();

    expect(new URL(items[0].thumbnailUrl).pathname).toBe(
      new URL(bestCatch.media.thumbnailUrl).pathname,
    );
  });

  test("another process's cache follows every write at the next read", async () => {
    const otherCache = new RankingCacheService(server.dataSource);
    const readScores = async () => {
      const access = await authorizeContest(
        server.dataSource.manager,
        ana.id,
        contest.id,
        'viewer',
      );
      return (await otherCache.getRanking(access)).standings.map(
        ({score}) => score,
      );
    };

    await contest.addEntry(ana, {lengthMm: 400});
    expect(await readScores()).toEqual([400]);
    const entry = await contest.addEntry(ben, {lengthMm: 500});
    expect(await readScores()).toEqual([500, 400]);
    await contest.addEntry(ana, {lengthMm: 300});
    expect(await readScores()).toEqual([700, 500]);
    await contest.rejectEntry(entry.id);
    expect(await readScores()).toEqual([700]);
  });
});

describe('results CSV', () => {
  const downloadRows = async () => {
    const {data} = await organizer.api.get(`${contest.path}/results.csv`);
    return parseCsv(data, {bom: true, fromLine: 2});
  };

  test('lists each angler with their counted fish and no rejected one', async () => {
    await contest.addEntry(ana, {speciesCode: 'walleye', lengthMm: 420.4});
    await contest.addEntry(ben, {speciesCode: 'bluegill', lengthMm: 200});
    await contest.addEntry(ben, {speciesCode: 'walleye', lengthMm: 400});
    await contest.rejectEntry((await contest.addEntry(ana)).id);

    expect((await downloadRows()).map(row => row.join('|'))).toEqual([
      '1|Ben|600|Walleye|400|400|Bluegill|200|200',
      '2|Ana|420|Walleye|420.4|420|||',
    ]);
  });

  test.each([
    ['=SUM(1,2)', "'=SUM(1,2)"],
    ['Ana "Ace", Jr; Ñ', 'Ana "Ace", Jr; Ñ'],
  ])('the name %s stays text in one cell', async (displayName, expected) => {
    await ana.api.patch('/account', {displayName});
    await contest.addEntry(ana);

    const [[, nameCell]] = await downloadRows();

    expect(nameCell).toBe(expected);
  });
});

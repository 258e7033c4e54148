import {findSyncChange, signInClub} from '../../../dev/contests/testClub';
import {createTestContest} from '../../../dev/contests/testContest';
import {createRandomFingerprint} from '../../../dev/server/cannedMeasurer';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {waitForJobs} from '../../../dev/server/inspection';
import {signInAngler} from '../../../dev/server/testAngler';
import {haveSharedContest, leaveAllContests} from './membership';

let server: DevServer;
let organizer, ana, ben;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({organizer, ana, ben} = await signInClub(server));
});

describe('guessing invite codes', () => {
  const postWrongCodes = (angler, count, headers = {}) =>
    Promise.all(
      Array.from({length: count}, () =>
        angler.api.post('/contests/join', {inviteCode: '222222'}, {headers}),
      ),
    );

  test('only five of twenty parallel guesses are looked up', async () => {
    const statuses = (await postWrongCodes(ana, 20)).map(({status}) => status);

    expect(statuses.sort()).toEqual([
      ...Array(5).fill(404),
      ...Array(15).fill(429),
    ]);
  });

  test('past the limit, the right code is refused too', async () => {
    const contest = await createTestContest(organizer);
    await postWrongCodes(ana, 5);

    expect((await contest.postJoin(ana)).status).toBe(429);
  });

  test('a right code neither uses up nor resets the limit', async () => {
    const contest = await createTestContest(organizer);
    await postWrongCodes(ana, 4);
    await contest.postJoin(ana);

    const statuses = (await postWrongCodes(ana, 2)).map(({status}) => status);

    expect(statuses.sort()).toEqual([404, 429]);
  });

  test('accounts at one address share a limit', async () => {
    const headers = {'X-Forwarded-For': '192.0.2.7'};
    for (let accountIndex = 0; accountIndex < 10; accountIndex++) {
      await postWrongCodes(await signInAngler(server), 5, headers);
    }

    expect(await postWrongCodes(ana, 1, headers)).toMatchObject([
      {status: 429},
    ]);
  });
});

describe('removal', () => {
  test('deletes the contest from the sync feed of the angler', async () => {
    const contest = await createTestContest(organizer, [ana]);

    await organizer.api.delete(`${contest.path}/members/${ana.id}`);

    expect(await findSyncChange(ana, contest.id)).toMatchObject({
      deleted: true,
    });
  });

  test('is not lifted by leaving a public contest', async () => {
    const contest = await createTestContest(organizer, [ana], {
      visibility: 'public',
    });
    await organizer.api.delete(`${contest.path}/members/${ana.id}`);

    await ana.api.delete(`${contest.path}/membership`);

    expect((await contest.postJoin(ana)).data.code).toBe(
      'removed_from_contest',
    );
  });

  test("keeps the angler's pictures out, from any account", async () => {
    const contest = await createTestContest(organizer, [ana, ben]);
    const fingerprint = createRandomFingerprint();
    await contest.addEntry(ana, {fingerprint});

    await organizer.api.delete(`${contest.path}/members/${ana.id}`);

    expect((await contest.postNewEntry(ben, {fingerprint})).data.code).toBe(
      'picture_rejected',
    );
  });

  test('leaves no entry that was submitted at the same moment', async () => {
    const contest = await createTestContest(organizer, [ana]);
    const catches = await Promise.all(
      Array.from({length: 6}, () => ana.uploadCatch()),
    );
    const postEntries = batch =>
      batch.map(({id}) => contest.postEntry(ana, id));

    const responses = await Promise.all([
      ...postEntries(catches.slice(0, 3)),
      organizer.api.delete(`${contest.path}/members/${ana.id}`),
      ...postEntries(catches.slice(3)),
    ]);

    expect(responses.filter(({status}) => status >= 500)).toHaveLength(0);
    expect(await contest.getScores()).toEqual([]);
  });
});

describe('leaveAllContests', () => {
  const deleteAccount = ({id}) =>
    server.dataSource.transaction(async manager => {
      await leaveAllContests(manager, id);
      await manager.query('DELETE FROM users WHERE id = $1', [id]);
    });

  test('passes an owned contest to its earliest other member', async () => {
    const contest = await createTestContest(organizer, [ben, ana]);
    const {cursor} = (await ben.api.get('/sync')).data;

    await deleteAccount(organizer);
    await waitForJobs(server);

    const {data} = await ben.api.get('/sync', {params: {cursor}});
    expect(data.changes).toMatchObject([
      {record: {role: 'organizer', inviteCode: contest.details.inviteCode}},
    ]);
  });

  test('deletes an owned contest that has no other member', async () => {
    const contest = await createTestContest(organizer, [], {
      visibility: 'public',
    });

    await deleteAccount(organizer);

    expect((await ana.api.get(contest.path)).status).toBe(404);
  });

  test('takes the angler off a cached leaderboard', async () => {
    const contest = await createTestContest(organizer, [ana, ben]);
    await contest.addEntry(ana, {lengthMm: 500});
    await contest.addEntry(ben, {lengthMm: 400});
    await contest.getLeaderboard();

    await deleteAccount(ana);

    expect(await contest.getScores()).toEqual([['Ben', 400]]);
  });
});

describe('haveSharedContest', () => {
  test('is true for two members of one contest', async () => {
    await createTestContest(organizer, [ana, ben]);

    expect(
      await haveSharedContest(server.dataSource.manager, ana.id, ben.id),
    ).toBe(true);
  });

  test('is false for members of different contests', async () => {
    await createTestContest(organizer, [ana]);
    await createTestContest(organizer, [ben]);

    expect(
      await haveSharedContest(server.dataSource.manager, ana.id, ben.id),
    ).toBe(false);
  });
});

import {randomUUID} from 'node:crypto';
import {findSyncChange, signInClub} from '../../dev/contests/testClub';
import {
  createContestRequest,
  createTestContest,
  getInstantFromNow,
} from '../../dev/contests/testContest';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {waitForJobs} from '../../dev/server/inspection';

let server: DevServer;
let organizer, ana, ben;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({organizer, ana, ben} = await signInClub(server));
});

describe('access', () => {
  const listMemberRoutes = ({id, catchId}) => [
    ['get', ''],
    ['put', '/membership'],
    ['delete', '/membership'],
    ['get', '/leaderboard'],
    ['get', `/leaderboard/${ana.id}`],
    ['get', '/entries'],
    ['post', '/entries', {catchId}],
    ['delete', `/entries/${id}`],
  ];
  const listOrganizerRoutes = ({id}) => [
    ['put', '', createContestRequest()],
    ['delete', ''],
    ['post', '/invite-code'],
    ['get', '/members'],
    ['delete', `/members/${ana.id}`],
    ['get', '/entries/flagged'],
    ['post', `/entries/${id}/approval`],
    ['post', `/entries/${id}/rejection`, {reason: 'No'}],
    ['get', '/results.csv'],
  ];
  const getBodies = (angler, path, routes) =>
    Promise.all(
      routes.map(
        async ([method, suffix, data]) =>
          (await angler.api.request({method, url: path + suffix, data})).data,
      ),
    );

  test('every route answers a non-member as if a private contest did not exist', async () => {
    const contest = await createTestContest(organizer, [ana]);
    const entry = await contest.addEntry(ana);
    const routes = [...listMemberRoutes(entry), ...listOrganizerRoutes(entry)];

    const bodies = await getBodies(ben, contest.path, routes);

    expect(bodies.map(body => body.statusCode)).toEqual(routes.map(() => 404));
    expect(bodies).toEqual(
      await getBodies(ben, `/contests/${randomUUID()}`, routes),
    );
  });

  test('every organizer route refuses a member', async () => {
    const contest = await createTestContest(organizer, [ana, ben]);
    const routes = listOrganizerRoutes(await contest.addEntry(ana));

    const bodies = await getBodies(ben, contest.path, routes);

    expect(bodies.map(body => body.code)).toEqual(
      routes.map(() => 'organizer_required'),
    );
  });

  test('a non-member can read the leaderboard of a public contest', async () => {
    const contest = await createTestContest(organizer, [ana], {
      visibility: 'public',
    });
    await contest.addEntry(ana, {lengthMm: 410});

    expect(await contest.getScores(ben)).toEqual([['Ana', 410]]);
  });
});

describe('editing', () => {
  test("an edit reaches a member's sync feed, without the invite code", async () => {
    const contest = await createTestContest(organizer, [ana]);
    const {cursor} = (await ana.api.get('/sync')).data;

    await contest.putSettings({name: 'Renamed'});
    await waitForJobs(server);

    const {data} = await ana.api.get('/sync', {params: {cursor}});
    expect(data.changes).toMatchObject([
      {record: {name: 'Renamed', role: 'member', inviteCode: null}},
    ]);
  });

  test("a deletion reaches a member's sync feed", async () => {
    const contest = await createTestContest(organizer, [ana]);
    await contest.addEntry(ana);
    const {cursor} = (await ana.api.get('/sync')).data;

    await organizer.api.delete(contest.path);
    await waitForJobs(server);

    const {data} = await ana.api.get('/sync', {params: {cursor}});
    expect(data.changes).toEqual([
      {kind: 'contest', id: contest.id, deleted: true},
    ]);
  });

  test('rules stay locked after the only entry is withdrawn', async () => {
    const contest = await createTestContest(organizer, [ana]);
    const entry = await contest.addEntry(ana);
    await ana.api.delete(`${contest.path}/entries/${entry.id}`);

    expect((await contest.putSettings({maxCounted: 1})).data.code).toBe(
      'rules_locked',
    );
  });

  test('a contest with entries can be extended', async () => {
    const contest = await createTestContest(organizer, [ana]);
    await contest.addEntry(ana);
    const endAt = getInstantFromNow(72);

    expect((await contest.putSettings({endAt})).data).toMatchObject({endAt});
  });

  test('a private contest with members cannot become public', async () => {
    const contest = await createTestContest(organizer, [ana]);

    expect((await contest.putSettings({visibility: 'public'})).data.code).toBe(
      'visibility_locked',
    );
  });

  test('a public contest that becomes private gets an invite code', async () => {
    const contest = await createTestContest(organizer, [], {
      visibility: 'public',
    });

    await contest.putSettings({visibility: 'private'});

    expect(await findSyncChange(organizer, contest.id)).toMatchObject({
      record: {inviteCode: expect.stringMatching(/^\w{6}$/)},
    });
  });
});

import {randomUUID} from 'node:crypto';
import {findSyncChange, signInClub} from '../../dev/contests/testClub';
import {
  createContestRequest,
  createTestContest,
  getInstantFromNow,
} from '../../dev/contests/testContest';
import {signInAngler} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

describeContract(api => {
  let organizer, ana, ben;

  beforeEach(async () => {
    ({organizer, ana, ben} = await signInClub(api));
  });

  test('a repeated creation makes one contest', async () => {
    const request = createContestRequest();
    const {data: contest} = await organizer.api.post('/contests', request);

    await organizer.api.post('/contests', request);

    expect((await organizer.api.get('/contests')).data).toEqual([
      {
        ...request,
        role: 'organizer',
        inviteCode: contest.inviteCode,
        organizerName: 'Olive',
        memberCount: 1,
        areRulesLocked: false,
      },
    ]);
  });

  test("another organizer's contest id is refused", async () => {
    const {id} = await createTestContest(organizer);

    const {data} = await ana.api.post('/contests', createContestRequest({id}));

    expect(data.code).toBe('id_conflict');
  });

  test('a species that is not in the table is refused', async () => {
    const request = createContestRequest({speciesCodes: ['kraken']});

    expect((await organizer.api.post('/contests', request)).data.code).toBe(
      'species_not_found',
    );
  });

  test('the public list omits private and ended contests', async () => {
    const name = `100% ${randomUUID()}`;
    const {id} = await createTestContest(organizer, [], {
      name,
      visibility: 'public',
    });
    await createTestContest(organizer, [], {name});
    await createTestContest(organizer, [], {
      name,
      visibility: 'public',
      endAt: getInstantFromNow(-1),
    });

    const {data} = await ana.api.get('/contests/public', {
      params: {search: name.toUpperCase()},
    });

    expect(data.items).toMatchObject([{id, role: null, inviteCode: null}]);
  });

  test('an invite code ignores case and spaces', async () => {
    const {details} = await createTestContest(organizer);
    const inviteCode = [...details.inviteCode].join(' ').toLowerCase();

    const {data} = await ana.api.post('/contests/join', {inviteCode});

    expect(data).toMatchObject({
      id: details.id,
      role: 'member',
      inviteCode: null,
      memberCount: 2,
    });
  });

  test('only the newest invite code works', async () => {
    const contest = await createTestContest(organizer);

    const {inviteCode} = (
      await organizer.api.post(`${contest.path}/invite-code`)
    ).data;

    expect((await contest.postJoin(ana)).data.code).toBe('invite_code_unknown');
    expect((await ana.api.post('/contests/join', {inviteCode})).status).toBe(
      200,
    );
  });

  test('joining needs a display name', async () => {
    const contest = await createTestContest(organizer);

    const {data} = await contest.postJoin(await signInAngler(api));

    expect(data.code).toBe('display_name_required');
  });

  test('a closed contest cannot be joined', async () => {
    const contest = await createTestContest(organizer, [], {
      endAt: getInstantFromNow(-24),
    });

    expect((await contest.postJoin(ana)).data.code).toBe('contest_closed');
  });

  test('leaving takes the angler off the leaderboard', async () => {
    const contest = await createTestContest(organizer, [ana]);
    await contest.addEntry(ana);

    await ana.api.delete(`${contest.path}/membership`);

    expect(await contest.getScores()).toEqual([]);
    expect(await findSyncChange(ana, contest.id)).toMatchObject({
      deleted: true,
    });
  });

  test('the organizer cannot leave', async () => {
    const {path} = await createTestContest(organizer);

    expect((await organizer.api.delete(`${path}/membership`)).data.code).toBe(
      'organizer_cannot_leave',
    );
  });

  test('a removed angler cannot join again', async () => {
    const contest = await createTestContest(organizer, [ana]);

    await organizer.api.delete(`${contest.path}/members/${ana.id}`);

    expect((await contest.postJoin(ana)).data.code).toBe(
      'removed_from_contest',
    );
    expect((await ana.api.get(contest.path)).status).toBe(404);
  });

  test('members are paged in the order of joining', async () => {
    const {path} = await createTestContest(organizer, [ben, ana]);

    const {data} = await organizer.api.get(`${path}/members?cursor=1&limit=1`);

    expect(data).toEqual({
      items: [
        {
          anglerId: ben.id,
          displayName: 'Ben',
          role: 'member',
          joinedAt: expect.any(String),
        },
      ],
      nextCursor: '2',
    });
  });
});

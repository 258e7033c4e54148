import {findSyncChange, signInClub} from '../../dev/contests/testClub';
import {
  createTestContest,
  getInstantFromNow,
  type TestContest,
} from '../../dev/contests/testContest';
import {describeContract} from './describeContract';

const OVER_RECORD = {speciesCode: 'bluegill', lengthMm: 500};

describeContract(api => {
  let contest: TestContest;
  let organizer, ana, ben;

  beforeAll(async () => {
    ({organizer, ana, ben} = await signInClub(api));
  });
  beforeEach(async () => {
    contest = await createTestContest(organizer, [ana, ben], {
      scoring: 'percentRecord',
    });
  });

  test('an entry after the end is refused with 409 "Contest closed"', async () => {
    const endedContest = await createTestContest(organizer, [], {
      endAt: getInstantFromNow(-24),
    });

    const {data} = await endedContest.postNewEntry(
      organizer,
      {},
      {capturedAt: getInstantFromNow(-30)},
    );

    expect(data).toEqual({
      statusCode: 409,
      code: 'contest_closed',
      message: 'Contest closed',
    });
  });

  test.each([
    ['catch_not_measured', {failReason: 'marker_not_found'}],
    ['species_required', {confidence: 0.45}],
  ] as const)('refuses with %s for the result %j', async (expected, result) => {
    expect((await contest.postNewEntry(ana, result)).data.code).toBe(expected);
  });

  test('the first entry locks the scoring mode', async () => {
    await contest.addEntry(ana);

    expect((await contest.putSettings({scoring: 'length'})).data.code).toBe(
      'rules_locked',
    );
  });

  test("a leaderboard page carries the angler's own row from another page", async () => {
    await contest.addEntry(ana, {speciesCode: 'zander', lengthMm: 500});
    await contest.addEntry(ben, {speciesCode: 'bluegill', lengthMm: 246});

    const {data} = await ana.api.get(`${contest.path}/leaderboard?limit=1`);

    const commonFields = {
      countedEntryCount: 1,
      thumbnailUrl: expect.any(String),
    };
    expect(data).toEqual({
      items: [
        {
          rank: 1,
          anglerId: ben.id,
          displayName: 'Ben',
          score: 60,
          ...commonFields,
        },
      ],
      nextCursor: '1',
      scoring: 'percentRecord',
      rankedAnglerCount: 2,
      ownRow: {
        rank: 2,
        anglerId: ana.id,
        displayName: 'Ana',
        score: 50,
        ...commonFields,
      },
      flaggedEntryCount: null,
    });
  });

  test("an angler's counted fish have only the shared fields", async () => {
    const {id} = await contest.addEntry(ana, {
      speciesCode: 'zander',
      lengthMm: 500,
    });

    const {data} = await ben.api.get(`${contest.path}/leaderboard/${ana.id}`);

    expect(data.entries).toEqual([
      {
        id,
        speciesName: 'Zander',
        lengthMm: 500,
        girthMm: expect.any(Number),
        recordLengthMm: 1000,
        recordLengthSource: expect.stringContaining('FishBase'),
        score: 50,
        pictureUrl: expect.any(String),
        geometry: expect.any(Object),
        markerModel: 'ball40',
      },
    ]);
  });

  test('deleting a catch deletes its entry', async () => {
    const entry = await contest.addEntry(ana);

    await ana.api.delete(`/catches/${entry.catchId}`);

    expect(await contest.getScores()).toEqual([]);
    expect(await findSyncChange(ana, entry.id)).toMatchObject({deleted: true});
  });

  test('an approved entry leaves the flagged list and still counts', async () => {
    const {id} = await contest.addEntry(ana, OVER_RECORD);
    expect(await contest.listFlaggedEntries()).toMatchObject([{id}]);

    await organizer.api.post(`${contest.path}/entries/${id}/approval`);

    expect(await contest.listFlaggedEntries()).toEqual([]);
    expect(await contest.getScores()).toEqual([['Ana', 122]]);
  });

  test('a rejected entry stops counting and its angler gets the reason', async () => {
    const entry = await contest.addEntry(ana, OVER_RECORD);

    await contest.rejectEntry(entry.id, 'That is a bass');

    expect(await contest.getScores()).toEqual([]);
    expect((await findSyncChange(ana, entry.id)).record).toEqual({
      ...entry,
      rejectionReason: 'That is a bass',
    });
  });
});

import {findSyncChange, signInClub} from '../../../dev/contests/testClub';
import {
  createTestContest,
  getInstantFromNow,
} from '../../../dev/contests/testContest';
import {createRandomFingerprint} from '../../../dev/server/cannedMeasurer';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';

let server: DevServer;
let organizer, ana, ben;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({organizer, ana, ben} = await signInClub(server));
});

const setEndAt = (contest, endAt) =>
  server.dataSource.query('UPDATE contests SET end_at = $2 WHERE id = $1', [
    contest.id,
    endAt,
  ]);

describe('scoring', () => {
  test('ignores figures in the request', async () => {
    const contest = await createTestContest(organizer, [ana]);
    const {id: catchId} = await ana.uploadCatch({result: {lengthMm: 400}});

    await ana.api.post(`${contest.path}/entries`, {
      catchId,
      score: 900,
      lengthMm: 900,
    });

    expect(await contest.getScores()).toEqual([['Ana', 400]]);
  });

  test('an entry keeps the record that it was scored against', async () => {
    const contest = await createTestContest(organizer, [ana], {
      scoring: 'percentRecord',
    });
    await contest.addEntry(ana, {speciesCode: 'zander', lengthMm: 500});

    await server.dataSource.query(
      "UPDATE species SET record_length_mm = 2000 WHERE code = 'zander'",
    );
    await contest.addEntry(ana, {speciesCode: 'zander', lengthMm: 500});

    const {data} = await ana.api.get(`${contest.path}/leaderboard/${ana.id}`);
    expect(data.entries).toMatchObject([
      {score: 50, recordLengthMm: 1000},
      {score: 25, recordLengthMm: 2000},
    ]);
  });

  test('editing the species withdraws the catch from every contest', async () => {
    const firstContest = await createTestContest(organizer, [ana]);
    const secondContest = await createTestContest(organizer, [ana]);
    const entry = await firstContest.addEntry(ana);
    await secondContest.postEntry(ana, entry.catchId);

    await ana.api.patch(`/catches/${entry.catchId}`, {speciesCode: 'bluegill'});

    expect(await firstContest.getScores()).toEqual([]);
    expect(await secondContest.getScores()).toEqual([]);
    expect(await findSyncChange(ana, entry.id)).toMatchObject({deleted: true});
  });

  test('confirming the same species keeps the entry', async () => {
    const contest = await createTestContest(organizer, [ana]);
    const {catchId} = await contest.addEntry(ana, {
      speciesCode: 'walleye',
      lengthMm: 500,
    });

    await ana.api.patch(`/catches/${catchId}`, {
      speciesCode: 'walleye',
      notes: 'Jig',
    });

    expect(await contest.getScores()).toEqual([['Ana', 500]]);
  });
});

describe('times', () => {
  test('the late-upload window accepts a catch captured in time', async () => {
    const contest = await createTestContest(organizer, [ana], {
      endAt: getInstantFromNow(-1),
      lateUploadHours: 2,
    });

    const response = await contest.postNewEntry(
      ana,
      {},
      {capturedAt: getInstantFromNow(-3)},
    );

    expect(response.status).toBe(201);
  });

  test('the late-upload window refuses a catch captured after the end', async () => {
    const contest = await createTestContest(organizer, [ana], {
      endAt: getInstantFromNow(-1),
      lateUploadHours: 2,
    });

    expect((await contest.postNewEntry(ana)).data.code).toBe(
      'capture_outside_contest',
    );
  });

  test('a repeat after the end returns the existing entry', async () => {
    const contest = await createTestContest(organizer, [ana]);
    const entry = await contest.addEntry(ana);
    await setEndAt(contest, getInstantFromNow(-1));

    expect((await contest.postEntry(ana, entry.catchId)).data).toEqual(entry);
  });

  test('a capture time over 5 minutes in the future is refused', async () => {
    const contest = await createTestContest(organizer, [ana]);

    const response = await contest.postNewEntry(
      ana,
      {},
      {capturedAt: getInstantFromNow(0.2)},
    );

    expect(response.data.code).toBe('capture_in_future');
  });
});

describe('ownership', () => {
  test("another angler's catch cannot be entered", async () => {
    const contest = await createTestContest(organizer, [ana, ben]);
    const {catchId} = await contest.addEntry(ana);

    expect((await contest.postEntry(ben, catchId)).status).toBe(404);
  });

  test("another angler's entry cannot be withdrawn", async () => {
    const contest = await createTestContest(organizer, [ana, ben]);
    const entry = await contest.addEntry(ana, {lengthMm: 500});

    await ben.api.delete(`${contest.path}/entries/${entry.id}`);

    expect(await contest.getScores()).toEqual([['Ana', 500]]);
  });
});

describe('concurrency', () => {
  test('fifty simultaneous submissions of one catch make one entry', async () => {
    const contest = await createTestContest(organizer, [ana]);
    const {id: catchId} = await ana.uploadCatch({result: {lengthMm: 500}});

    const responses = await Promise.all(
      Array.from({length: 50}, () => contest.postEntry(ana, catchId)),
    );

    const {data: entries} = await ana.api.get(`${contest.path}/entries`);
    expect(entries).toHaveLength(1);
    expect(responses.map(({data}) => data)).toEqual(Array(50).fill(entries[0]));
    expect(await contest.getScores()).toEqual([['Ana', 500]]);
  });

  test('one picture submitted by three accounts at once counts once', async () => {
    const contest = await createTestContest(organizer, [ana, ben]);
    const anglers = [organizer, ana, ben];
    const result = {fingerprint: createRandomFingerprint()};
    const catches = await Promise.all(
      anglers.map(angler => angler.uploadCatch({result})),
    );

    const responses = await Promise.all(
      anglers.map((angler, index) =>
        contest.postEntry(angler, catches[index].id),
      ),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([201, 409, 409]);
  });

  test('simultaneous entries, deletions and edits give the right totals', async () => {
    const contest = await createTestContest(organizer, [ana, ben], {
      maxCounted: 10,
    });
    const deletedEntry = await contest.addEntry(ana, {lengthMm: 900});
    const rejectedEntry = await contest.addEntry(ben, {lengthMm: 900});
    const uploadCatches = (angler, lengthMm) =>
      Promise.all(
        Array.from({length: 4}, () => angler.uploadCatch({result: {lengthMm}})),
      );
    const anaCatches = await uploadCatches(ana, 300);
    const benCatches = await uploadCatches(ben, 400);

    await Promise.all([
      ...anaCatches.map(({id}) => contest.postEntry(ana, id)),
      ana.api.delete(`/catches/${deletedEntry.catchId}`),
      contest.getLeaderboard(),
      contest.rejectEntry(rejectedEntry.id),
      contest.putSettings({name: 'Renamed'}),
      ...benCatches.map(({id}) => contest.postEntry(ben, id)),
    ]);

    expect(await contest.getScores()).toEqual([
      ['Ben', 1600],
      ['Ana', 1200],
    ]);
  });
});

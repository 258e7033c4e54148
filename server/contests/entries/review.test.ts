import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {findSyncChange, signInClub} from '../../../dev/contests/testClub';
import {
  createTestContest,
  getInstantFromNow,
  type TestContest,
} from '../../../dev/contests/testContest';
import {getSamplePath} from '../../../dev/samples/samplePath';
import {createRandomFingerprint} from '../../../dev/server/cannedMeasurer';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {createFingerprint} from '../../vision/fingerprint';
import {PICTURE_HASH_BIT_COUNT} from '../../vision/fingerprintDistance';
import {toRgbImage} from '../../vision/media/rgbImage';

let contest: TestContest;
let server: DevServer;
let organizer, ana, ben;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({organizer, ana, ben} = await signInClub(server));
  contest = await createTestContest(organizer, [ana, ben]);
});

/** Returns the fingerprint of another picture of the same fish. */
const createLookAlike = (fingerprint: string) =>
  createRandomFingerprint().slice(0, PICTURE_HASH_BIT_COUNT / 4) +
  fingerprint.slice(PICTURE_HASH_BIT_COUNT / 4);

const fingerprintPicture = async (jpeg: Buffer) => {
  const image = await toRgbImage(sharp(jpeg));
  const y = image.height / 2;
  return createFingerprint(image, {
    snout: {x: image.width * 0.2, y},
    tail: {x: image.width * 0.8, y},
  });
};

describe('the same picture', () => {
  test('is refused from another account after resizing and re-encoding', async () => {
    const original = await readFile(getSamplePath('bass-ball40.jpg'));
    const copy = await sharp(original)
      .resize(900)
      .jpeg({quality: 50})
      .toBuffer();
    await contest.addEntry(ana, {
      fingerprint: await fingerprintPicture(original),
    });

    const response = await contest.postNewEntry(ben, {
      fingerprint: await fingerprintPicture(copy),
    });

    expect(response.data.code).toBe('duplicate_picture');
  });

  test('can enter a second contest', async () => {
    const otherContest = await createTestContest(organizer, [ana]);
    const {catchId} = await contest.addEntry(ana);

    expect((await otherContest.postEntry(ana, catchId)).status).toBe(201);
  });
});

describe('flags', () => {
  test('an ordinary entry needs no review', async () => {
    await contest.addEntry(ana);

    expect(await contest.listFlaggedEntries()).toEqual([]);
  });

  test('a species that the model did not suggest is flagged', async () => {
    const {id} = await ana.uploadCatch({result: {lengthMm: 400}});
    await ana.api.patch(`/catches/${id}`, {speciesCode: 'bluegill'});
    await contest.postEntry(ana, id);

    expect(await contest.listFlaggedEntries()).toMatchObject([
      {
        flags: ['species_not_suggested'],
        speciesName: 'Bluegill',
        suggestedSpeciesCodes: expect.arrayContaining(['largemouth-bass']),
      },
    ]);
  });

  test('a length over the record is flagged', async () => {
    await contest.addEntry(ana, {speciesCode: 'bluegill', lengthMm: 500});

    expect(await contest.listFlaggedEntries()).toMatchObject([
      {flags: ['over_record']},
    ]);
  });

  test('a phone clock over 5 minutes off is flagged', async () => {
    const phoneTime = getInstantFromNow(-1);
    await contest.addEntry(ana, {}, {capturedAt: phoneTime, sentAt: phoneTime});

    expect(await contest.listFlaggedEntries()).toMatchObject([
      {flags: ['clock_offset']},
    ]);
  });

  test('a look-alike is flagged together with the entry that it resembles', async () => {
    const fingerprint = createRandomFingerprint();
    const firstEntry = await contest.addEntry(ana, {fingerprint});
    await contest.addEntry(ben, {fingerprint: createLookAlike(fingerprint)});

    expect(await contest.listFlaggedEntries()).toMatchObject([
      {
        flags: ['look_alike'],
        displayName: 'Ben',
        lookAlike: {id: firstEntry.id, displayName: 'Ana'},
      },
    ]);
  });

  test('only the organizer is told how many entries are flagged', async () => {
    await contest.addEntry(ana, {speciesCode: 'bluegill', lengthMm: 500});

    expect((await contest.getLeaderboard(organizer)).flaggedEntryCount).toBe(1);
    expect((await contest.getLeaderboard(ana)).flaggedEntryCount).toBeNull();
  });
});

describe('a rejected entry', () => {
  const fingerprint = createRandomFingerprint();
  let entry;

  beforeEach(async () => {
    entry = await contest.addEntry(ana, {fingerprint});
    await contest.rejectEntry(entry.id, 'The ball is behind the fish');
  });

  test('keeps its reason after a species edit', async () => {
    await ana.api.patch(`/catches/${entry.catchId}`, {speciesCode: 'walleye'});

    expect(await findSyncChange(ana, entry.id)).toMatchObject({
      record: {rejectionReason: 'The ball is behind the fish'},
    });
  });

  test('does not count when it is submitted again', async () => {
    await contest.postEntry(ana, entry.catchId);

    expect(await contest.getScores()).toEqual([]);
  });

  test('cannot be withdrawn', async () => {
    const response = await ana.api.delete(
      `${contest.path}/entries/${entry.id}`,
    );

    expect(response.data.code).toBe('entry_rejected');
  });

  test('is refused after leaving and joining again', async () => {
    await ana.api.delete(`${contest.path}/membership`);
    await contest.postJoin(ana);

    expect((await contest.postEntry(ana, entry.catchId)).data.code).toBe(
      'picture_rejected',
    );
  });

  test('is refused after deleting the catch and uploading it again', async () => {
    await ana.api.delete(`/catches/${entry.catchId}`);

    expect((await contest.postNewEntry(ana, {fingerprint})).data.code).toBe(
      'picture_rejected',
    );
  });

  test('still flags a look-alike after its catch is deleted', async () => {
    await ana.api.delete(`/catches/${entry.catchId}`);
    await contest.addEntry(ana, {fingerprint: createLookAlike(fingerprint)});

    expect(await contest.listFlaggedEntries()).toMatchObject([
      {flags: ['look_alike'], lookAlike: null},
    ]);
  });
});

test("an organizer cannot reject an entry of another organizer's contest", async () => {
  const entry = await contest.addEntry(ana);
  const otherContest = await createTestContest(ben);

  await expect(otherContest.rejectEntry(entry.id)).rejects.toThrow('404');
});

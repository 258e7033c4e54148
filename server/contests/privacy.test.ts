import sharp from 'sharp';
import {signInClub} from '../../dev/contests/testClub';
import {
  createTestContest,
  type TestContest,
} from '../../dev/contests/testContest';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {createPlainJpeg} from '../../dev/server/testAngler';

const LOCATION = {lat: 44.987654, lon: -93.123457};
const NOTES = 'Under the old railway bridge';
const PHONE = '+16125550142';

let server: DevServer;
let contest: TestContest;
let organizer, ana, ben;

beforeAll(async () => {
  server = await startDevServer();
  ({organizer, ana, ben} = await signInClub(server));
  await server.dataSource.query('UPDATE users SET phone = $2 WHERE id = $1', [
    ana.id,
    PHONE,
  ]);
  contest = await createTestContest(organizer, [ana, ben], {
    visibility: 'public',
  });
  const media = await sharp(await createPlainJpeg())
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '44/1 59/1 15/1'}})
    .toBuffer();
  // Over the record, so that the organizer's list has it too.
  await contest.addEntry(
    ana,
    {speciesCode: 'bluegill', lengthMm: 500},
    {...LOCATION, notes: NOTES, media},
  );
});
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

const readSharedResponses = async (): Promise<string> => {
  const responses = await Promise.all([
    ...['/sync', '/contests', '/contests/public'].map(url => ben.api.get(url)),
    ...[
      '',
      '/entries',
      '/leaderboard',
      `/leaderboard/${ana.id}`,
      '/members',
      '/entries/flagged',
      '/results.csv',
    ].map(suffix => organizer.api.get(contest.path + suffix)),
  ]);
  expect(responses.map(({status}) => status)).toEqual(responses.map(() => 200));
  return JSON.stringify(responses.map(({data}) => data));
};

const getThumbnailUrl = async () =>
  (await contest.getLeaderboard(ben)).items[0].thumbnailUrl;

test('no response holds the location, notes, email or phone of another angler', async () => {
  const text = await readSharedResponses();

  expect(text).toContain('Bluegill');
  for (const secret of ['44.9876', '93.1234', NOTES, ana.email, PHONE]) {
    expect(text).not.toContain(secret);
  }
  expect(text).not.toMatch(
    /"(lat|lon|notes|weather|tripId|utcOffsetMinutes)":/,
  );
});

test('no shared picture has metadata', async () => {
  const urls = (await readSharedResponses()).match(/http:[^"]+/g);

  expect(urls).toHaveLength(3);
  for (const url of urls) {
    const picture = await (await fetch(url)).arrayBuffer();
    const {format, exif, xmp, iptc} = await sharp(picture).metadata();
    expect({format, exif, xmp, iptc}).toEqual({format: 'jpeg'});
  }
});

test("a thumbnail's signature does not fetch the original", async () => {
  const url = (await getThumbnailUrl()).replace('/thumbnail', '/original');

  expect((await fetch(url)).status).toBe(403);
});

test('polls 10 s apart give the same thumbnail URL, also from a reloaded ranking', async () => {
  const minuteStartMs = new Date().setUTCSeconds(0, 0);
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(minuteStartMs);
  const firstUrl = await getThumbnailUrl();

  getNow.mockReturnValue(minuteStartMs + 10_000);
  await server.dataSource.query(
    'UPDATE contests SET standings_epoch = gen_random_uuid()',
  );

  expect(await getThumbnailUrl()).toBe(firstUrl);
});

import {execFileSync} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {RELATIONSHIP_LISTS} from '@tailspan/core/posts/relationship';
import sharp from 'sharp';
import {
  addFollower,
  publishPost,
  signInContestMembers,
} from '../../dev/posts/testPosts';
import {getSamplePath} from '../../dev/samples/samplePath';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {waitForJobs} from '../../dev/server/inspection';
import {listExampleRequests} from '../../dev/server/routes/exampleRequests';
import {listRoutes} from '../../dev/server/routes/listRoutes';
import {sendRouteRequest} from '../../dev/server/routes/sendRouteRequest';
import {getSuccessBody} from '../../dev/server/testAngler';

jest.setTimeout(300_000);

const MEASURING_TIMEOUT_MS = 120_000;
const SPOT = {
  lat: 44.987654,
  lon: -93.123457,
  text: 'Under the old railway bridge',
};
const PHONE = '+16125550142';
const PRIVATE_KEY_PATTERN =
  /"(lat|lon|notes|weather|tripId|utcOffsetMinutes|originalUrl)":/;
const MEDIA_URL_PATTERN = /http:[^"\s]+\/media\/[^"\s]+/g;

let server: DevServer;
let secrets: string[];
let ownerCatches;
let ownerText: string;
let sharedText: string;
let sharedUrls: string[];

const createTaggedPhoto = (): Promise<Buffer> =>
  sharp(getSamplePath('bass-ball40.jpg'))
    .withExif({
      IFD0: {ImageDescription: SPOT.text},
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '44/1 59/1 15/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '93/1 7/1 24/1',
      },
    })
    .withXmp(
      `<x:xmpmeta xmlns:x="adobe:ns:meta/">${SPOT.lat},${SPOT.lon}</x:xmpmeta>`,
    )
    .jpeg({quality: 95})
    .toBuffer();

const createTaggedVideo = async (): Promise<Buffer> => {
  const directory = await mkdtemp(path.join(tmpdir(), 'tagged-video-'));
  const outputPath = path.join(directory, 'tagged.mp4');
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-i', getSamplePath('bass-ball40.mp4'), '-c', 'copy'],
    ...['-metadata', `location=+${SPOT.lat}${SPOT.lon}/`],
    ...['-movflags', 'use_metadata_tags', outputPath],
  ]);
  return readFile(outputPath).finally(() => rm(directory, {recursive: true}));
};

const uploadMeasuredCatch = async (angler, mediaType, media) => {
  const {lat, lon, text: notes} = SPOT;
  const {id} = await angler.uploadCatch({lat, lon, notes, mediaType, media});
  await waitForJobs(server, MEASURING_TIMEOUT_MS);
  return getSuccessBody(await angler.api.get(`/catches/${id}`));
};

/** Calls every GET route of the server with every combination of the ids, and joins the headers and bodies. */
const readEveryRoute = async ({api}, ids: string[]): Promise<string> => {
  const routes = await listRoutes(server.url);
  const responses = [];
  for (const route of routes.filter(({method}) => method === 'GET')) {
    for (const request of listExampleRequests(route, ids, SPOT)) {
      responses.push(await sendRouteRequest(api, route, request));
    }
  }
  for (const list of RELATIONSHIP_LISTS) {
    responses.push(
      await api.get('/relationships', {params: {list}, responseType: 'text'}),
    );
  }
  return responses
    .map(({headers, data}) => JSON.stringify(headers) + data)
    .join('\n');
};

const downloadFile = async (url: string): Promise<Buffer> =>
  Buffer.from(await (await fetch(url)).arrayBuffer());

const findSecrets = (content: string | Buffer) =>
  secrets.filter(secret => content.includes(secret));

// The real measurer runs here, because it is what re-encodes the pictures.
beforeAll(async () => {
  server = await startDevServer({measurer: 'real'});
  const {organizer, ana, ben, contest} = await signInContestMembers(server);
  await server.dataSource.query('UPDATE users SET phone = $2 WHERE id = $1', [
    ana.id,
    PHONE,
  ]);
  secrets = ['44.987654', '93.123457', SPOT.text, ana.email, PHONE];

  ownerCatches = [
    await uploadMeasuredCatch(ana, 'photo', await createTaggedPhoto()),
    await uploadMeasuredCatch(ana, 'video', await createTaggedVideo()),
  ];
  const catchIds = ownerCatches.map(({id}) => id);
  // Longer than the bluegill record, so that the organizer's flagged list has the entry too.
  getSuccessBody(
    await ana.api.patch(`/catches/${catchIds[0]}`, {speciesCode: 'bluegill'}),
  );
  const entry = getSuccessBody(await contest.postEntry(ana, catchIds[0]));
  const post = await publishPost(ana, {catchIds, caption: 'Two good fish'});
  await addFollower(ana, ben);
  await addFollower(ben, ana);
  await ana.api.put(`/following/${organizer.id}`);
  await waitForJobs(server);

  const ids = [ana.id, contest.id, entry.id, post.id, ...catchIds];
  ownerText = await readEveryRoute(ana, ids);
  sharedText = [
    await readEveryRoute(organizer, ids),
    await readEveryRoute(ben, ids),
  ].join('\n');
  sharedUrls = [...new Set(sharedText.match(MEDIA_URL_PATTERN))];
});

afterAll(() => server.stop());

describe('the owner', () => {
  test('reads every secret, so the search can find them', () => {
    expect(findSecrets(ownerText)).toEqual(secrets);
  });

  test('gets originals that still have their location tags', async () => {
    for (const {media} of ownerCatches) {
      expect(findSecrets(await downloadFile(media.originalUrl))).toContain(
        '44.987654',
      );
    }
  });
});

describe('an organizer and a follower', () => {
  test('read the post, the flagged entry and four pictures', () => {
    expect(sharedText).toContain('Two good fish');
    expect(sharedText).toContain('"flags":["');
    expect(new Set(sharedUrls.map(url => new URL(url).pathname)).size).toBe(4);
  });

  test('read no coordinate, note, email or phone number', () => {
    expect(findSecrets(sharedText)).toEqual([]);
  });

  test('read no private field of a catch', () => {
    expect(sharedText).not.toMatch(PRIVATE_KEY_PATTERN);
  });

  test('get only JPEG pictures without metadata', async () => {
    for (const url of sharedUrls) {
      const picture = await downloadFile(url);
      const {format, exif, xmp, iptc} = await sharp(picture).metadata();

      expect({format, exif, xmp, iptc}).toEqual({format: 'jpeg'});
      expect(findSecrets(picture)).toEqual([]);
    }
  });

  test("cannot turn a picture's URL into the original's", async () => {
    for (const url of sharedUrls) {
      const originalUrl = url.replace(/\w+\?/, 'original?');

      expect((await fetch(originalUrl)).status).toBe(403);
    }
  });
});

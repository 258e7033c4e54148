import {readFile} from 'node:fs/promises';
import {getSamplePath} from '../../dev/samples/samplePath';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';
import {MediaUrlsService} from '../media/mediaUrls.service';

const MINUTE_MS = 60_000;

let server: DevServer;
let angler: TestAngler;

beforeAll(async () => {
  server = await startDevServer();
  angler = await signInAngler(server);
});

afterAll(() => server.stop());

const getStatus = async (url: string) => (await fetch(url)).status;

const getMediaId = (url: string) => new URL(url).pathname.split('/')[2];

const uploadMedia = async () => (await angler.uploadCatch()).media!;

const signUrlAt = (epochMs: number, mediaId: string) => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(epochMs);
  const url = server.app
    .get(MediaUrlsService)
    .getSharedUrl(mediaId, 'thumbnail');
  clock.mockRestore();
  return url;
};

describe('signed URLs', () => {
  test.each(['originalUrl', 'pictureUrl', 'overlayUrl', 'thumbnailUrl'])(
    '%s serves a JPEG without a session',
    async name => {
      const {status, headers} = await fetch((await uploadMedia())[name]);
      expect([status, headers.get('content-type')]).toEqual([
        200,
        'image/jpeg',
      ]);
    },
  );

  test('a URL stays the same through an hour, so that caches hit', () => {
    const hourStart = Date.UTC(2027, 5, 1, 8);
    expect(signUrlAt(hourStart + 59 * MINUTE_MS, 'id')).toBe(
      signUrlAt(hourStart, 'id'),
    );
  });

  test.each([
    [58, 200],
    [120, 403],
  ])('a URL signed %i minutes ago gets %i', async (ageMinutes, status) => {
    const mediaId = getMediaId((await uploadMedia()).thumbnailUrl);
    expect(
      await getStatus(signUrlAt(Date.now() - ageMinutes * MINUTE_MS, mediaId)),
    ).toBe(status);
  });

  test('a thumbnail’s signature does not fetch the original', async () => {
    const {thumbnailUrl} = await uploadMedia();
    expect(await getStatus(thumbnailUrl.replace('thumbnail', 'original'))).toBe(
      403,
    );
  });

  test('a signature does not fetch another catch’s media', async () => {
    const {originalUrl} = await uploadMedia();
    const otherId = getMediaId((await uploadMedia()).originalUrl);
    expect(
      await getStatus(originalUrl.replace(getMediaId(originalUrl), otherId)),
    ).toBe(403);
  });

  test('the expiry cannot be extended', async () => {
    const {originalUrl} = await uploadMedia();
    expect(await getStatus(originalUrl.replace('expires=', 'expires=9'))).toBe(
      403,
    );
  });

  test('a session does not replace the signature', async () => {
    const {originalUrl} = await uploadMedia();
    expect((await angler.api.get(originalUrl.split('?')[0])).status).toBe(403);
  });

  test('a URL stops working when its catch is deleted', async () => {
    const {id, media} = await angler.uploadCatch();
    await angler.api.delete(`/catches/${id}`);
    expect(await getStatus(media!.pictureUrl)).toBe(404);
  });
});

describe('video playback', () => {
  let video: Buffer;
  let videoUrl: string;

  beforeAll(async () => {
    video = await readFile(getSamplePath('bass-ball40.mp4'));
    videoUrl = (await angler.uploadCatch({media: video, mediaType: 'video'}))
      .media!.originalUrl;
  });

  test('the original is served whole, as a video', async () => {
    const response = await fetch(videoUrl);
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(video.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test.each([
    ['bytes=0-1', 0, 2],
    ['bytes=1000-', 1000, undefined],
    ['bytes=-500', -500, undefined],
  ])('%s is served as partial content', async (range, start, end) => {
    const response = await fetch(videoUrl, {headers: {range}});
    expect(response.status).toBe(206);
    expect(
      video
        .subarray(start, end)
        .equals(Buffer.from(await response.arrayBuffer())),
    ).toBe(true);
  });

  test('a range past the end gets 416 with the size', async () => {
    const {status, headers} = await fetch(videoUrl, {
      headers: {range: `bytes=${video.length}-`},
    });
    expect([status, headers.get('content-range')]).toEqual([
      416,
      `bytes */${video.length}`,
    ]);
  });
});

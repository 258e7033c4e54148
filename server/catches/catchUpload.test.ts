import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFile, utimes, writeFile} from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import {MAX_UPLOAD_BYTES} from '@tailspan/core/measuring/limits';
import {getSamplePath} from '../../dev/samples/samplePath';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {
  listFiles,
  runDelayedJobs,
  waitForJobs,
} from '../../dev/server/inspection';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';
import {waitUntil} from '../../dev/server/waitUntil';
import {MediaStore} from '../media/mediaStore';
import {
  createTemporaryFileName,
  TemporaryFilesService,
} from '../media/temporaryFiles.service';
import {CatchEntity} from './catch.entity';

let server: DevServer;
let angler: TestAngler;

beforeAll(async () => {
  server = await startDevServer({environment: {LOG_LEVEL: 'silent'}});
  angler = await signInAngler(server);
});

afterAll(() => server.stop());

const listAllFiles = async () => {
  await waitForJobs(server);
  return [
    ...(await listFiles(server.mediaDirectory)),
    ...(await listFiles(server.temporaryDirectory)),
  ];
};

const countTemporaryFiles = async () =>
  (await listFiles(server.temporaryDirectory)).length;

const openUploadRequest = () =>
  http.request(`${server.url}/catches`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${angler.sessionToken}`,
      'Content-Type': 'multipart/form-data; boundary=x',
    },
  });

/** Runs the action between the next upload's file write and its transaction. */
const runAfterNextWrite = (action: () => Promise<unknown>) => {
  const store = server.app.get(MediaStore);
  const writeToStore = store.writeFile.bind(store);
  const spy = jest
    .spyOn(store, 'writeFile')
    .mockImplementation(async (key, sourcePath) => {
      spy.mockRestore();
      await writeToStore(key, sourcePath);
      await action();
    });
};

test('an upload answers with the measurement, using the species’ girth ratio', async () => {
  const fish = await angler.uploadCatch({
    result: {speciesCode: 'northern-pike', lengthMm: 500, depthMm: 120},
  });
  expect(fish).toMatchObject({
    status: 'measured',
    speciesCode: 'northern-pike',
    lengthMm: 500,
    girthMm: 300,
    weightEstG: 1557,
  });
});

test('the capture keeps its instant and its UTC offset', async () => {
  const fish = await angler.uploadCatch({
    capturedAt: '2026-06-01T00:30:00+12:45',
    utcOffsetMinutes: 765,
  });
  expect(fish).toMatchObject({
    capturedAt: '2026-05-31T11:45:00.000Z',
    utcOffsetMinutes: 765,
  });
});

test('a catch from a phone whose clock is fast is kept, with the clock’s offset', async () => {
  const phoneTime = new Date(Date.now() + 10 * 3_600_000).toISOString();
  const {id} = await angler.uploadCatch({
    capturedAt: phoneTime,
    sentAt: phoneTime,
  });
  const row = await server.dataSource.manager.findOneByOrFail(CatchEntity, {
    id,
  });
  expect(row.clockOffsetMs / 3_600_000).toBeCloseTo(10, 1);
});

test('an upload cannot set its own measurement', async () => {
  const fish = await angler.uploadCatch({
    status: 'measured',
    lengthMm: 2000,
  } as any);
  expect(fish.lengthMm).toBe(500);
});

describe('repeats', () => {
  test('a repeated upload returns the existing catch', async () => {
    const {id} = await angler.uploadCatch({result: {lengthMm: 410}});
    expect(
      await angler.uploadCatch({id, result: {lengthMm: 900}}),
    ).toMatchObject({id, lengthMm: 410});
  });

  test('concurrent repeats leave one set of files', async () => {
    const filesBefore = await listAllFiles();
    const id = randomUUID();
    await Promise.all(Array.from({length: 8}, () => angler.uploadCatch({id})));
    expect(await listAllFiles()).toHaveLength(filesBefore.length + 4);
  });

  test('another angler cannot take over an id', async () => {
    const {id} = await angler.uploadCatch();
    const otherAngler = await signInAngler(server);
    expect((await otherAngler.postCatch({id})).data.code).toBe('id_conflict');
  });
});

describe('bad uploads', () => {
  const readSampleStart = async (fileName: string) =>
    (await readFile(getSamplePath(fileName))).subarray(0, 20_000);

  test.each([
    ['an empty file', 415, 'unsupported_media', () => Buffer.alloc(0)],
    [
      'an SVG',
      415,
      'unsupported_media',
      () => Buffer.from('<svg width="9" height="9"/>'),
    ],
    [
      'a truncated JPEG',
      422,
      'unreadable_media',
      () => readSampleStart('bass-bar.jpg'),
    ],
    [
      'a corrupt MP4',
      422,
      'unreadable_media',
      () => Buffer.from('\0\0\0\x14ftypisom not a video'),
    ],
    [
      'an oversized file',
      413,
      'media_too_large',
      () => Buffer.alloc(MAX_UPLOAD_BYTES + 1),
    ],
  ])(
    '%s gets %i %s and leaves no file',
    async (_name, statusCode, code, createMedia) => {
      const filesBefore = await listAllFiles();
      const {data} = await angler.postCatch({media: await createMedia()});
      expect(data).toMatchObject({statusCode, code});
      expect(await listAllFiles()).toEqual(filesBefore);
    },
  );

  test('a missing file is named', async () => {
    const form = await angler.createUploadForm();
    form.delete('media');
    expect((await angler.api.post('/catches', form)).data.code).toBe(
      'media_missing',
    );
  });

  test('a latitude without a longitude is refused', async () => {
    expect((await angler.postCatch({lat: 45})).data.message).toContain(
      'incomplete_location',
    );
  });

  test('a declared size over the limit is refused before the body is sent', async () => {
    const request = openUploadRequest();
    request.setHeader('Content-Length', 2 * MAX_UPLOAD_BYTES).flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('a connection lost mid-upload leaves no file', async () => {
    const request = openUploadRequest();
    request.write(
      '--x\r\nContent-Disposition: form-data; name="media"; filename="a"\r\n\r\nfirst bytes',
    );
    await waitUntil(countTemporaryFiles);
    await once(request.destroy(), 'error');
    await expect(
      waitUntil(async () => (await countTemporaryFiles()) === 0),
    ).resolves.toBe(true);
  });
});

describe('server faults', () => {
  test('a file whose row was never committed is removed', async () => {
    const filesBefore = await listAllFiles();
    runAfterNextWrite(() => Promise.reject(new Error('Simulated crash')));
    expect((await angler.postCatch()).status).toBe(500);
    await runDelayedJobs(server);
    expect(await listAllFiles()).toEqual(filesBefore);
  });

  test('an upload whose file was already removed is not acknowledged', async () => {
    runAfterNextWrite(() => runDelayedJobs(server));
    expect((await angler.postCatch()).status).toBe(500);
  });

  test('only temporary files idle for over an hour are removed', async () => {
    const [oldPath, newPath] = [1, 2].map(() =>
      path.join(server.temporaryDirectory, createTemporaryFileName()),
    );
    await Promise.all([writeFile(oldPath, ''), writeFile(newPath, '')]);
    await utimes(oldPath, 0, Date.now() / 1000 - 3700);
    await server.app.get(TemporaryFilesService).removeAbandonedFiles();
    expect(await listFiles(server.temporaryDirectory)).toEqual([newPath]);
  });
});

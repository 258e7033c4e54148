import {CannedMeasurer} from '../../dev/server/cannedMeasurer';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {
  listFiles,
  runDelayedJobs,
  waitForJobs,
} from '../../dev/server/inspection';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';
import {waitUntil} from '../../dev/server/waitUntil';
import {MediaStore} from '../media/mediaStore';
import {MeasuringCrashError} from '../vision/measurer';

const CRASH = new MeasuringCrashError(new Error('Simulated worker crash'));

/** Holds each measurement while isPaused, and records the lengths in the order measured. */
class ControlledMeasurer extends CannedMeasurer {
  isPaused = false;
  error: Error | null = null;
  lengths: number[] = [];

  async measure(request) {
    const result: any = await super.measure(request);
    this.lengths.push(result.lengthMm);
    await waitUntil(() => !this.isPaused);
    if (this.error) {
      throw this.error;
    }
    return result;
  }
}

const measurer = new ControlledMeasurer();
let server: DevServer;
let angler: TestAngler;

beforeAll(async () => {
  server = await startDevServer({
    measurer,
    environment: {MEASUREMENT_WAIT_MS: '50', LOG_LEVEL: 'silent'},
  });
  angler = await signInAngler(server);
});

beforeEach(() => {
  measurer.error = null;
  measurer.lengths = [];
});

afterAll(() => server.stop());

const getCatch = async (id: string) =>
  (await angler.api.get(`/catches/${id}`)).data;

const startPausedMeasurement = async () => {
  measurer.isPaused = true;
  const fish = await angler.uploadCatch();
  await waitUntil(() => measurer.lengths.length);
  return fish;
};

const finishMeasurements = async () => {
  measurer.isPaused = false;
  await waitForJobs(server);
};

const uploadWithError = async (error: Error) => {
  measurer.error = error;
  const fish = await angler.uploadCatch();
  await waitForJobs(server);
  return fish;
};

const retryJobs = async (retryCount: number) => {
  for (let index = 0; index < retryCount; index++) {
    await runDelayedJobs(server);
  }
};

test('a slow result is answered as measuring, and can then be polled', async () => {
  const fish = await startPausedMeasurement();
  await finishMeasurements();
  expect(fish).toMatchObject({status: 'measuring', lengthMm: null});
  expect(await getCatch(fish.id)).toMatchObject({
    status: 'measured',
    lengthMm: 500,
  });
});

test('a failure leaves its status and reason, and no media, location or notes', async () => {
  const filesBefore = await listFiles(server.mediaDirectory);
  const {id} = await angler.uploadCatch({
    lat: 45,
    lon: 9,
    notes: 'By the reeds',
    result: {failReason: 'marker_not_found'},
  });
  await waitForJobs(server);
  expect(await getCatch(id)).toMatchObject({
    status: 'failed',
    failReason: 'marker_not_found',
    lengthMm: null,
    lat: null,
    weather: null,
    notes: '',
    media: null,
  });
  expect(await listFiles(server.mediaDirectory)).toEqual(filesBefore);
});

test('an edit made during the measurement is kept', async () => {
  const {id} = await startPausedMeasurement();
  const edit = {notes: 'Released', speciesCode: 'bluegill'};
  await angler.api.patch(`/catches/${id}`, edit);
  await finishMeasurements();
  expect(await getCatch(id)).toMatchObject({status: 'measured', ...edit});
});

test('a catch deleted during the measurement leaves no file', async () => {
  const filesBefore = await listFiles(server.mediaDirectory);
  const {id} = await startPausedMeasurement();
  await angler.api.delete(`/catches/${id}`);
  await finishMeasurements();
  expect(await listFiles(server.mediaDirectory)).toEqual(filesBefore);
});

test('one angler’s backlog does not block another’s catch', async () => {
  const otherAngler = await signInAngler(server);
  await startPausedMeasurement();
  await angler.uploadCatch({result: {lengthMm: 501}});
  await angler.uploadCatch({result: {lengthMm: 502}});
  await otherAngler.uploadCatch({result: {lengthMm: 900}});
  await finishMeasurements();
  expect(measurer.lengths).toEqual([500, 900, 501, 502]);
});

test('a measurement that crashes twice is retried', async () => {
  const {id} = await uploadWithError(CRASH);
  await retryJobs(1);
  measurer.error = null;
  await retryJobs(1);
  expect((await getCatch(id)).status).toBe('measured');
});

test('the third crash fails the catch and removes its file', async () => {
  const filesBefore = await listFiles(server.mediaDirectory);
  const {id} = await uploadWithError(CRASH);
  await retryJobs(2);
  expect(await getCatch(id)).toMatchObject({
    status: 'failed',
    failReason: 'unreadable_media',
  });
  expect(await listFiles(server.mediaDirectory)).toEqual(filesBefore);
});

test('a worker that cannot start never fails a catch', async () => {
  const {id} = await uploadWithError(new Error('Simulated missing model'));
  await retryJobs(4);
  measurer.error = null;
  await retryJobs(1);
  expect((await getCatch(id)).status).toBe('measured');
});

describe('after a hundred attempts during an outage of the store', () => {
  const runDuringOutage = async (storeMethod, operation) => {
    const failingMethod = jest
      .spyOn(server.app.get<any>(MediaStore), storeMethod)
      .mockRejectedValue(new Error('Simulated outage'));
    const result = await operation();
    await waitForJobs(server);
    await server.dataSource.query(
      'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), attempts => 100)',
    );
    failingMethod.mockRestore();
    await runDelayedJobs(server);
    return result;
  };

  test('an uploaded catch is measured', async () => {
    const {id} = await runDuringOutage('openReadStream', () =>
      angler.uploadCatch(),
    );
    expect((await getCatch(id)).status).toBe('measured');
  });

  test('one crash does not fail the catch', async () => {
    measurer.error = CRASH;
    const {id} = await runDuringOutage('openReadStream', () =>
      angler.uploadCatch(),
    );
    measurer.error = null;
    await retryJobs(1);
    expect((await getCatch(id)).status).toBe('measured');
  });

  test('the files of a deleted catch are removed', async () => {
    const filesBefore = await listFiles(server.mediaDirectory);
    const {id} = await angler.uploadCatch();
    await waitForJobs(server);
    await runDuringOutage('removeMedia', () =>
      angler.api.delete(`/catches/${id}`),
    );
    expect(await listFiles(server.mediaDirectory)).toEqual(filesBefore);
  });
});

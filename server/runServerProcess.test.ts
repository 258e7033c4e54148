import {setTimeout as sleep} from 'node:timers/promises';
import {queryDatabase, terminateConnections} from '../dev/server/database';
import {type DevServices, startDevServices} from '../dev/server/devServices';
import {runDelayedJobs, waitForJobs} from '../dev/server/inspection';
import {findFreePort} from '../dev/server/listen';
import {ServerProcess} from '../dev/server/serverProcess';
import {signInAngler, type TestAngler} from '../dev/server/testAngler';
import {waitUntil} from '../dev/server/waitUntil';

jest.setTimeout(180_000);

let services: DevServices;
let api: ServerProcess;
let workers: ServerProcess[];
let angler: TestAngler;

const createWorker = async () =>
  new ServerProcess({
    ...services.environment,
    ROLE: 'worker',
    PORT: String(await findFreePort()),
  });

const runQuery = (sql: string, parameters?: unknown[]) =>
  queryDatabase<any>(services.databaseUrl, sql, parameters);

const getCatchStatus = async (id: string) =>
  (await runQuery('SELECT status FROM catches WHERE id = $1', [id]))[0].status;

const waitUntilMeasured = (id: string) =>
  waitUntil(async () => (await getCatchStatus(id)) === 'measured');

const waitForRunningJobs = (count: number) =>
  waitUntil(async () => {
    const jobs = await runQuery(
      "SELECT 1 FROM graphile_worker.jobs WHERE task_identifier = 'measure_catch' AND locked_at IS NOT NULL",
    );
    return jobs.length === count;
  });

// Starting a process takes seconds, so the tests share three and the last ones stop them.
beforeAll(async () => {
  services = await startDevServices({
    environment: {LOG_LEVEL: 'debug', MEASUREMENT_WAIT_MS: '0'},
  });
  api = new ServerProcess({...services.environment, ROLE: 'api'});
  workers = [await createWorker(), await createWorker()];
  await Promise.all([api, ...workers].map(server => server.start()));
  angler = await signInAngler(services);
});

afterAll(async () => {
  await Promise.all([api, ...workers].map(server => server.kill()));
  await services.stop();
});

test('processes that start together on an empty database run each migration once', async () => {
  expect(
    await runQuery(
      'SELECT DISTINCT count(*)::int FROM migrations GROUP BY name',
    ),
  ).toEqual([{count: 1}]);
});

test('a worker serves no API route', async () => {
  expect((await angler.api.get(`${workers[0].url}/account`)).status).toBe(404);
});

test('the logs hold no token, signature, email, note or coordinate', async () => {
  const privateFields = {lat: 44.97531, lon: -93.23469, notes: 'Secret cove'};
  const {id} = await angler.uploadCatch(privateFields);
  await waitUntilMeasured(id);
  const {originalUrl} = (await angler.api.get(`/catches/${id}`)).data.media;
  await fetch(originalUrl);
  await fetch(services.inbox.getLatestLink(angler.email));
  // PostgreSQL's error for a failed check quotes the whole row.
  await runQuery("ALTER TABLE catches ADD CHECK (notes <> 'Secret cove 2')");
  await angler.api.patch(`/catches/${id}`, {
    ...privateFields,
    notes: 'Secret cove 2',
  });
  await waitUntil(() => api.output.includes('"statusCode":500'));

  const output = [api, ...workers].map(server => server.output).join();
  const secrets = [
    ...Object.values(privateFields),
    angler.sessionToken,
    angler.email,
    services.inbox.getLatestToken(angler.email),
    new URL(originalUrl).searchParams.get('signature'),
  ];
  expect(secrets.filter(secret => output.includes(String(secret)))).toEqual([]);
});

test('every acknowledged catch is measured while database connections are cut repeatedly', async () => {
  const uploads = [];
  for (let cutIndex = 0; cutIndex < 30; cutIndex++) {
    uploads.push(angler.postCatch());
    await sleep(cutIndex * 5);
    await terminateConnections(services.databaseUrl);
  }
  await waitUntil(async () => (await angler.postCatch()).status === 201);
  const statuses = (await Promise.all(uploads)).map(({status}) => status);
  await waitForJobs(services);
  await runDelayedJobs(services);

  expect(statuses.filter(status => status !== 201 && status !== 503)).toEqual(
    [],
  );
  expect(await runQuery('SELECT DISTINCT status FROM catches')).toEqual([
    {status: 'measured'},
  ]);
  expect([api, ...workers].every(server => server.isRunning())).toBe(true);
});

test('a job that exceeds its lease period is not taken from a live worker', async () => {
  const {id} = await angler.uploadCatch({result: {delayMs: 7500}});
  const attemptCounts = new Set<number>();
  await waitUntil(async () => {
    const jobs = await runQuery(
      'SELECT attempts FROM graphile_worker.jobs WHERE id = (SELECT max(id) FROM graphile_worker.jobs)',
    );
    jobs.forEach(job => attemptCounts.add(job.attempts));
    return (await getCatchStatus(id)) === 'measured';
  });
  expect(Math.max(...attemptCounts)).toBe(1);
});

test('another worker finishes the catch of one killed mid-measurement', async () => {
  const catches = await Promise.all(
    workers.map(() => angler.uploadCatch({result: {delayMs: 3000}})),
  );
  await waitForRunningJobs(2);
  await workers[0].kill();
  await expect(
    Promise.all(catches.map(({id}) => waitUntilMeasured(id))),
  ).resolves.toEqual([true, true]);
});

test('SIGTERM lets a measurement finish, then exits with 0', async () => {
  await waitForRunningJobs(0);
  const {id} = await angler.uploadCatch({result: {delayMs: 2000}});
  await waitForRunningJobs(1);
  expect(await workers[1].stop()).toBe(0);
  expect(await getCatchStatus(id)).toBe('measured');
});

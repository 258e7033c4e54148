import {rm} from 'node:fs/promises';
import {startDevServer} from '../dev/server/devServer';
import {signInAngler} from '../dev/server/testAngler';
import {waitUntil} from '../dev/server/waitUntil';
import {CatchEntity} from './catches/catch.entity';

test('shutdown answers an upload that is waiting for its measurement', async () => {
  const server = await startDevServer({environment: {ROLE: 'api'}});
  const upload = (await signInAngler(server)).uploadCatch();
  await waitUntil(() => server.dataSource.manager.exists(CatchEntity));
  const [fish] = await Promise.all([upload, server.stop()]);
  expect(fish.status).toBe('measuring');
});

test('a server that has lost its media store is live but not ready', async () => {
  const server = await startDevServer();
  await rm(server.mediaDirectory, {recursive: true});
  const responses = await Promise.all(
    ['live', 'ready'].map(name => fetch(`${server.url}/health/${name}`)),
  ).finally(server.stop);
  expect(responses.map(({status}) => status)).toEqual([200, 503]);
});

test('shutdown records the jobs that it lets finish', async () => {
  const api = await startDevServer({
    environment: {ROLE: 'api', MEASUREMENT_WAIT_MS: '0'},
  });
  const listRunningJobs = () =>
    api.dataSource.query(
      'SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
    );
  const angler = await signInAngler(api);
  await angler.uploadCatch({result: {delayMs: 2000}});
  const worker = await startDevServer({
    environment: {
      ROLE: 'worker',
      DATABASE_URL: api.databaseUrl,
      MEDIA_DIRECTORY: api.mediaDirectory,
    },
  });
  await waitUntil(async () => (await listRunningJobs()).length);

  await worker.stop();

  expect(await listRunningJobs().finally(api.stop)).toEqual([]);
});

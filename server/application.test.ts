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

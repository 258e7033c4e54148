import path from 'node:path';
import {SENDS_PER_EMAIL} from '../../server/auth/emailLinks.service';
import {type DevServer, startDevServer} from '../server/devServer';
import {createApiClient, getSuccessBody} from '../server/testAngler';
import {waitUntil} from '../server/waitUntil';
import {createDemo} from './createDemo';
import {DEMO_ANGLER} from './demoCatches';
import {DemoLogin} from './demoLogin';

const CREATION_TIMEOUT_MS = 300_000;

let server: DevServer;
let login: DemoLogin;
let userCountBeforeLogin: number;
let sessionToken: string;

const startLogin = async () => {
  login = new DemoLogin(server, path.dirname(server.mediaDirectory));
  await login.start();
};

const requestLogin = () =>
  createApiClient(login.url).get('/', {maxRedirects: 0});

const getAsDemoAngler = async (url: string) =>
  getSuccessBody(await createApiClient(server.url, sessionToken).get(url));

const countRows = async (table: string): Promise<number> =>
  (await server.dataSource.query(`SELECT count(*)::int FROM ${table}`))[0]
    .count;

beforeAll(async () => {
  server = await startDevServer({measurer: 'real'});
  await startLogin();
  userCountBeforeLogin = await countRows('users');
  const link = await waitUntil(
    async () => (await requestLogin()).headers.location,
    CREATION_TIMEOUT_MS,
  );
  const token = new URL(link).searchParams.get('token');
  ({sessionToken} = getSuccessBody(
    await createApiClient(server.url).post('/auth/verify', {token}),
  ));
}, CREATION_TIMEOUT_MS);

afterAll(async () => {
  await login.stop();
  await server.stop();
});

test('creates nothing until the login is requested', () => {
  expect(userCountBeforeLogin).toBe(0);
});

test('measures each catch of the journal within 5% of its drawn length', async () => {
  const {items} = await getAsDemoAngler('/catches');

  expect(
    items.map(
      ({lengthMm}, index) => lengthMm / DEMO_ANGLER.catches[index].lengthMm,
    ),
  ).toEqual(DEMO_ANGLER.catches.map(() => expect.closeTo(1, 1)));
});

test('gives each catch its species, a location and weather', async () => {
  const {items} = await getAsDemoAngler('/catches');

  expect(items).toMatchObject(
    DEMO_ANGLER.catches.map(({species}) => ({
      speciesCode: species,
      lat: expect.any(Number),
      weather: {tempC: expect.any(Number)},
    })),
  );
});

test('records a trip that holds four of the catches', async () => {
  const {changes} = await getAsDemoAngler('/sync');

  const trip = changes.find(({kind}) => kind === 'trip');
  expect(changes.filter(({record}) => record.tripId === trip.id)).toHaveLength(
    4,
  );
});

test('ranks the angler among rivals in two running contests', async () => {
  const contests = await getAsDemoAngler('/contests');

  const standingCounts = {};
  for (const {id, name, endAt} of contests) {
    expect(Date.parse(endAt)).toBeGreaterThan(Date.now());
    standingCounts[name] = (
      await getAsDemoAngler(`/contests/${id}/leaderboard`)
    ).items.length;
  }
  expect(standingCounts).toEqual({
    'River Rats Season Cup': 6,
    'Big Bass Open': 5,
  });
});

test('fills the feed with posts of the angler and of followed rivals', async () => {
  const {items} = await getAsDemoAngler('/posts');

  expect(items.map(({author}) => author.displayName)).toEqual([
    'Jonas Lindqvist',
    'Marta Okafor',
    'Sam Rivera',
  ]);
});

test('redirects at the first request after a restart', async () => {
  await login.stop();
  await startLogin();

  expect((await requestLogin()).status).toBe(302);
});

test('signs in more often than the email rate limit allows', async () => {
  for (let count = 0; count <= SENDS_PER_EMAIL.maxCount; count++) {
    expect((await requestLogin()).status).toBe(302);
  }
});

test('duplicates nothing when the creation runs again', async () => {
  const tables = [
    'users',
    'products',
    'catches',
    'trips',
    'contests',
    'contest_entries',
    'posts',
  ];
  const expectedCounts = await Promise.all(tables.map(countRows));

  await createDemo(server);

  expect(await Promise.all(tables.map(countRows))).toEqual(expectedCounts);
});

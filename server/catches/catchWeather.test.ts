import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {runDelayedJobs, waitForJobs} from '../../dev/server/inspection';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';
import {waitUntil} from '../../dev/server/waitUntil';

const LOCATION = {lat: 44.97531, lon: -93.23469};
const EXPECTED_WEATHER = {
  tempC: 18.4,
  pressureHpa: 1016.2,
  windMs: 3.5,
  description: 'partly_cloudy',
};

let server: DevServer;
let angler: TestAngler;

beforeAll(async () => {
  server = await startDevServer();
  angler = await signInAngler(server);
});

afterAll(() => server.stop());

beforeEach(() => {
  server.weather.behavior = 'answer';
  server.weather.queries.length = 0;
});

const getPastTime = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

const getSettledWeather = async (id: string) => {
  await waitForJobs(server);
  return (await angler.api.get(`/catches/${id}`)).data.weather;
};

const uploadOldCatch = () =>
  angler.uploadCatch({...LOCATION, capturedAt: '2026-06-01T18:40:00-05:00'});

const lookUpWeather = async (id: string) =>
  (await angler.api.post(`/catches/${id}/weather`)).data;

test.each([
  [58, EXPECTED_WEATHER],
  [61, null],
])(
  'a catch uploaded after %i minutes gets the weather %j',
  async (minutes, expected) => {
    const {id} = await angler.uploadCatch({
      ...LOCATION,
      capturedAt: getPastTime(minutes),
    });
    expect(await getSettledWeather(id)).toEqual(expected);
  },
);

test('a location that arrives after the upload gets its weather', async () => {
  const {id} = await angler.uploadCatch();
  await angler.api.patch(`/catches/${id}`, LOCATION);
  expect(await getSettledWeather(id)).toEqual(EXPECTED_WEATHER);
});

test('"Look up weather" fills in an old catch', async () => {
  const {id} = await uploadOldCatch();
  expect((await lookUpWeather(id)).weather).toEqual(EXPECTED_WEATHER);
});

test('the weather server receives the capture’s hour, and its coordinates to 0.1° only', async () => {
  await lookUpWeather((await uploadOldCatch()).id);
  expect(Object.fromEntries(server.weather.queries[0])).toMatchObject({
    latitude: '45',
    longitude: '-93.2',
    start_hour: '2026-06-02T00:00',
  });
});

test('"Look up weather" needs a location', async () => {
  expect((await lookUpWeather((await angler.uploadCatch()).id)).code).toBe(
    'location_missing',
  );
});

test.each(['fail', 'empty'] as const)(
  '"Look up weather" reports a weather server set to %s',
  async behavior => {
    server.weather.behavior = behavior;
    expect((await lookUpWeather((await uploadOldCatch()).id)).code).toBe(
      'weather_unavailable',
    );
  },
);

test('a failed automatic lookup is retried', async () => {
  server.weather.behavior = 'fail';
  const {id} = await angler.uploadCatch(LOCATION);
  await waitForJobs(server);
  server.weather.behavior = 'answer';
  await runDelayedJobs(server);
  expect(await getSettledWeather(id)).toEqual(EXPECTED_WEATHER);
});

test('a measurement is answered while the weather server still hangs', async () => {
  server.weather.behavior = 'hang';
  const fish = await angler.uploadCatch(LOCATION);
  await waitUntil(() => server.weather.queries.length);
  server.weather.answerHeldRequests();
  expect(fish).toMatchObject({status: 'measured', weather: null});
  expect(await getSettledWeather(fish.id)).toEqual(EXPECTED_WEATHER);
});

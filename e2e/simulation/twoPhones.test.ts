import {catchTable} from '../../app/database/tables/catches';
import {type DevServices, startDevServices} from '../../dev/server/devServices';
import {createPlainJpeg} from '../../dev/server/testAngler';
import {Simulation} from './simulation';

const CATCH_COUNT = Number(process.env.SIMULATION_CATCH_COUNT ?? 40);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const CATCHES_PER_ROUND = 200;
const TIMEOUT_MS = 300_000 + CATCH_COUNT * 2000;

let services: DevServices;
let simulation: Simulation;

const sortById = <TItem extends {id: string}>(items: Iterable<TItem>) =>
  [...items].sort((left, right) => left.id.localeCompare(right.id));

const listExpectedCatches = () =>
  sortById(simulation.angler.expectedCatches.values());

beforeAll(async () => {
  // A short wait makes some uploads answer `measuring`, so that the phones poll.
  services = await startDevServices({environment: {MEASUREMENT_WAIT_MS: '30'}});
  simulation = new Simulation(services, SEED, await createPlainJpeg());
  await simulation.start();
  const roundCount = Math.ceil(CATCH_COUNT / CATCHES_PER_ROUND);
  const roundSize = CATCH_COUNT / roundCount;
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    await simulation.performActionsUntil(roundSize * (roundIndex + 0.3));
    await simulation.killServerWhileMeasuring();
    await simulation.performActionsUntil(roundSize * (roundIndex + 0.4));
    await simulation.restartServer();
    await simulation.performActionsUntil(roundSize * (roundIndex + 0.7));
    await simulation.revokeSessions();
  }
  await simulation.performActionsUntil(CATCH_COUNT);
  await simulation.drainOutboxes();
  console.info(`Seed ${SEED}: ${JSON.stringify(simulation.eventCounts)}`);
}, TIMEOUT_MS);

afterAll(async () => {
  await simulation.stop();
  await services.stop();
});

test('the run includes every kind of fault', () => {
  expect(Object.keys(simulation.eventCounts)).toEqual(
    expect.arrayContaining([
      'drop_request',
      'drop_response',
      '500',
      '401',
      'restart',
      'serverKill',
    ]),
  );
});

test('the server has each catch once, finished and with its last edits', async () => {
  const serverCatches = sortById(await simulation.listServerCatches());

  expect(serverCatches).toHaveLength(CATCH_COUNT);
  expect(serverCatches).toMatchObject(listExpectedCatches());
});

describe.each([0, 1])('phone %i', phoneIndex => {
  test('lists each catch once, and none as pending or measuring', async () => {
    const summaries = await simulation.phones[phoneIndex].listCatches();

    expect(sortById(summaries)).toMatchObject(
      listExpectedCatches().map(({id, status}) => ({id, status})),
    );
  });

  test('agrees with the server on every field of a measured catch', async () => {
    const {database} = simulation.phones[phoneIndex].context;
    const isMeasured = ({status}) => status === 'measured';
    const serverCatches = (await simulation.listServerCatches()).filter(
      isMeasured,
    );

    const localCatches = (await catchTable.query(database)).filter(isMeasured);

    // Signed URLs differ with the time of the request.
    expect(sortById(localCatches)).toMatchObject(
      sortById(serverCatches).map(fields => ({
        ...fields,
        media: expect.anything(),
        refusal: null,
      })),
    );
  });

  test('has the picture of every measured catch', async () => {
    const phone = simulation.phones[phoneIndex];

    const catchesWithoutPicture = (await phone.listCatches()).filter(
      ({status, pictureFileName}) =>
        status === 'measured' && !phone.storage.files.has(pictureFileName!),
    );

    expect(catchesWithoutPicture).toEqual([]);
  });

  test('keeps no file of a deleted catch', async () => {
    const {device, directory} = simulation.phones[phoneIndex].context;

    const catchIds = await device.files.listDirectory(`${directory}/catches`);

    expect(
      catchIds.filter(id => !simulation.angler.expectedCatches.has(id)),
    ).toEqual([]);
  });
});

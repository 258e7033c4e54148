import {
  deriveSecret,
  generateWithdrawalToken,
  hashSecret,
} from '@tailspan/core/science/withdrawalToken';
import {
  generateSecret,
  postRecord,
  setConsent,
  shareNewCatch,
  uploadLocatedCatch,
} from '../../../dev/science/testSharing';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {waitForJobs} from '../../../dev/server/inspection';
import {
  createApiClient,
  signInAngler,
  type TestAngler,
} from '../../../dev/server/testAngler';
import {waitUntil} from '../../../dev/server/waitUntil';
import {lockUser} from '../../sync/changeLog';

const HOUR_MS = 3_600_000;
const RANDOM_UUID_PATTERN = /^\w{8}-\w{4}-4/;

let server: DevServer;
let angler: TestAngler;

const signInConsentingAngler = async () => {
  const newAngler = await signInAngler(server);
  await setConsent(newAngler, true);
  return newAngler;
};

const listRecords = async (): Promise<Record<string, unknown>[]> => {
  const rows = await server.dataSource.query(
    'SELECT to_json(science_records) AS record FROM science_records',
  );
  return rows.map(({record}) => record);
};

const waitForBlockedQueries = (queryCount: number) =>
  waitUntil(async () => {
    const rows = await server.dataSource.query(
      `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length >= queryCount;
  });

const findTablesContaining = async (text: string): Promise<string[]> => {
  const tables = await server.dataSource.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const names = [];
  for (const {name} of tables) {
    const rows = await server.dataSource.query(
      `SELECT 1 FROM ${name} AS whole_row WHERE strpos(whole_row::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) {
      names.push(name);
    }
  }
  return names;
};

beforeAll(async () => {
  server = await startDevServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  await server.dataSource.query('DELETE FROM science_records');
  angler = await signInConsentingAngler();
});

describe('no record is made without consent', () => {
  test('when the withdrawal comes during the upload of the catch', async () => {
    const upload = uploadLocatedCatch(angler, {result: {delayMs: 300}});
    await setConsent(angler, false);

    const {data} = await postRecord(angler, (await upload).id);

    expect(data.code).toBe('consent_required');
    expect(await listRecords()).toEqual([]);
  });

  test('when the record is requested while the withdrawal is still uncommitted', async () => {
    const {id} = await uploadLocatedCatch(angler);
    await waitForJobs(server);

    const requests = await server.dataSource.transaction(async manager => {
      await lockUser(manager, angler.id);
      const withdrawal = setConsent(angler, false);
      await waitForBlockedQueries(1);
      const creation = postRecord(angler, id);
      await waitForBlockedQueries(2);
      return [withdrawal, creation];
    });
    await Promise.all(requests);

    expect(await listRecords()).toEqual([]);
  });

  test('for a catch captured between a withdrawal and a new grant', async () => {
    await setConsent(angler, false);
    const {id} = await uploadLocatedCatch(angler);
    await setConsent(angler, true);

    expect((await postRecord(angler, id)).data.code).toBe('consent_required');
  });

  test('for an earlier catch that a fast phone clock dates after the grant', async () => {
    const {id} = await uploadLocatedCatch(angler, {
      capturedAt: new Date(Date.now() + HOUR_MS).toISOString(),
      sentAt: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
    });

    expect((await postRecord(angler, id)).data.code).toBe('consent_required');
  });
});

test('concurrent retries from two phones make one record', async () => {
  const secondSession = await signInAngler(server, {email: angler.email});
  const {id} = await uploadLocatedCatch(angler);

  const responses = await Promise.all(
    [angler, secondSession].flatMap(session => {
      const secretHash = hashSecret(generateSecret());
      return [1, 2, 3].map(() => postRecord(session, id, {secretHash}));
    }),
  );

  expect(responses.map(({status}) => status)).toEqual(Array(6).fill(201));
  expect(await listRecords()).toHaveLength(1);
});

test("a record has only these columns, with the values of the server's catch", async () => {
  const fish = await uploadLocatedCatch(angler, {result: {lengthMm: 453.7}});
  const secretHash = hashSecret(generateSecret());

  await angler.api.post('/science-records', {
    catchId: fish.id,
    secretHash,
    lengthMm: 990,
    gridCell: '1.0,1.0',
  });

  expect(await listRecords()).toEqual([
    {
      id: expect.stringMatching(RANDOM_UUID_PATTERN),
      species_code: 'largemouth-bass',
      length_mm: 450,
      girth_mm: Math.round(fish.girthMm / 10) * 10,
      date_day: fish.capturedAt.slice(0, 10),
      grid_cell: '45.0,-93.5',
      secret_hash: secretHash,
    },
  ]);
});

test('two records of one angler share no value that identifies the angler', async () => {
  const token = generateWithdrawalToken();
  await shareNewCatch(angler, {utcOffsetMinutes: -720}, deriveSecret(token, 0));
  await shareNewCatch(
    angler,
    {
      utcOffsetMinutes: 780,
      lat: -38.8,
      lon: 175.9,
      result: {speciesCode: 'rainbow-trout', lengthMm: 310, depthMm: 70},
    },
    deriveSecret(token, 1),
  );

  const [first, second] = await listRecords();

  expect(
    Object.keys(first).filter(column => first[column] === second[column]),
  ).toEqual([]);
});

test("no other table holds a record's id or hash", async () => {
  const {secretHash} = await shareNewCatch(angler);
  const [{id}] = await listRecords();

  expect(await findTablesContaining(String(id))).toEqual([
    'public.science_records',
  ]);
  expect(await findTablesContaining(secretHash)).toEqual([
    'public.science_records',
  ]);
});

test("withdrawal deletes that angler's records and no others", async () => {
  const token = generateWithdrawalToken();
  const secrets = [deriveSecret(token, 0), deriveSecret(token, 1)];
  for (const secret of secrets) {
    await shareNewCatch(angler, {}, secret);
  }
  const otherRecord = await shareNewCatch(await signInConsentingAngler());

  await createApiClient(server.url).delete('/science-records', {
    data: {secrets},
  });

  expect(await listRecords()).toMatchObject([
    {secret_hash: otherRecord.secretHash},
  ]);
});

test('a secret deletes its record after the account is gone', async () => {
  const {secret} = await shareNewCatch(angler);
  await server.dataSource.query('DELETE FROM users WHERE id = $1', [angler.id]);

  const {data} = await createApiClient(server.url).delete('/science-records', {
    data: {secrets: [secret]},
  });

  expect(data).toEqual({deletedCount: 1});
});

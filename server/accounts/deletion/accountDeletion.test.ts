import {randomUUID} from 'node:crypto';
import {
  linkEmail,
  linkNewPhone,
  requestSignInCode,
} from '../../../dev/accounts/testMethods';
import {createTestContest} from '../../../dev/contests/testContest';
import {
  addFollower,
  publishPost,
  sendReport,
} from '../../../dev/posts/testPosts';
import {uploadSampleTrip} from '../../../dev/replay/sampleTrip';
import {setConsent, shareNewCatch} from '../../../dev/science/testSharing';
import {CannedMeasurer} from '../../../dev/server/cannedMeasurer';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {
  listFiles,
  runDelayedJobs,
  waitForJobs,
} from '../../../dev/server/inspection';
import {listRoutes} from '../../../dev/server/routes/listRoutes';
import {populateAccount} from '../../../dev/server/routes/populateAccount';
import {
  getSuccessBody,
  signInAngler,
  type TestAngler,
} from '../../../dev/server/testAngler';
import {SETTINGS} from '../../settings/settings';
import {signText} from '../../settings/signing';

const PRIVATE_VALUES = {text: 'Secret cove', lat: 44.97531, lon: -93.23469};

const measurer = new CannedMeasurer();
let server: DevServer;

beforeAll(async () => {
  server = await startDevServer({measurer});
});

afterAll(() => server.stop());

/** Searches every row of every table, in the job queue's schema too. */
const findTablesContaining = async (values: string[]) => {
  const tables = await server.dataSource.query(
    `SELECT schemaname || '.' || tablename AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const {name} of tables) {
    const rows = await server.dataSource.query(
      `SELECT 1 FROM ${name} AS whole_row WHERE whole_row::text LIKE ANY($1)`,
      [values.map(value => `%${value}%`)],
    );
    if (rows.length > 0) {
      tableNames.push(name.replace('public.', ''));
    }
  }
  return tableNames;
};

const listTablesReferencingUsers = async () => {
  const rows = await server.dataSource.query(
    "SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass",
  );
  return rows.map(({name}) => name);
};

const addContestRows = async (angler: TestAngler, otherAngler: TestAngler) => {
  const ownContest = await createTestContest(angler, [otherAngler]);
  await ownContest.addEntry(angler, {lengthMm: 500});
  const joinedContest = await createTestContest(otherAngler, [angler]);
  await joinedContest.addEntry(angler, {lengthMm: 450});
  const formerContest = await createTestContest(otherAngler, [angler]);
  getSuccessBody(
    await otherAngler.api.delete(`${formerContest.path}/members/${angler.id}`),
  );
};

const addPostRows = async (angler: TestAngler, otherAngler: TestAngler) => {
  await addFollower(angler, otherAngler);
  await addFollower(otherAngler, angler);
  await angler.api.delete(`/posts/${(await publishPost(angler)).id}`);
  const post = await publishPost(angler, {caption: PRIVATE_VALUES.text});
  getSuccessBody(
    await sendReport(otherAngler, {anglerId: angler.id, postId: post.id}),
  );
  const blockedAngler = await signInAngler(server, {displayName: 'Rival'});
  await createTestContest(blockedAngler, [angler]);
  getSuccessBody(await angler.api.put(`/blocks/${blockedAngler.id}`));
};

/** Leaves a notice and a weather lookup waiting for their retries. */
const addFailingJobs = async (angler: TestAngler) => {
  const email = `${randomUUID()}@example.com`;
  await angler.api.post('/auth/email/send', {email});
  server.inbox.isRefusing = true;
  server.weather.behavior = 'fail';
  await angler.api.post('/auth/email/verify', {
    token: server.inbox.getLatestToken(email),
  });
  await angler.uploadCatch({lat: PRIVATE_VALUES.lat, lon: PRIVATE_VALUES.lon});
};

const listIdentifyingValues = async (angler: TestAngler) => {
  const {id, emails, phone} = (await angler.api.get('/account')).data;
  const subjects = [id, ...emails, phone];
  const catches = await server.dataSource.query(
    'SELECT id, media_id FROM catches WHERE user_id = $1',
    [id],
  );
  return [
    ...subjects,
    ...subjects.map(subject =>
      signText(server.app.get(SETTINGS), 'rate limit', subject),
    ),
    ...catches.flatMap(Object.values),
    ...Object.values(PRIVATE_VALUES).map(String),
  ];
};

describe('deleting an account that has used every feature', () => {
  let otherAngler: TestAngler;
  let otherAnglerFiles: string[];
  let identifyingValues: string[];
  let tablesBefore: string[];
  let filesBefore: string[];

  beforeAll(async () => {
    otherAngler = await signInAngler(server, {displayName: 'Friend'});
    await otherAngler.uploadCatch();
    otherAnglerFiles = await listFiles(server.mediaDirectory);

    const angler = await signInAngler(server, {displayName: 'Angler'});
    await linkEmail(server, angler, `second-${angler.email}`);
    await requestSignInCode(server, await linkNewPhone(server, angler));
    await angler.api.post('/auth/email-link', {email: angler.email});
    await angler.api.delete(`/catches/${(await angler.uploadCatch()).id}`);
    await uploadSampleTrip(angler.api);
    await populateAccount(angler, await listRoutes(server.url), PRIVATE_VALUES);
    await setConsent(angler, true);
    await shareNewCatch(angler);
    await addContestRows(angler, otherAngler);
    await addPostRows(angler, otherAngler);
    await addFailingJobs(angler);
    identifyingValues = await listIdentifyingValues(angler);
    tablesBefore = await findTablesContaining(identifyingValues);
    filesBefore = await listFiles(server.mediaDirectory);

    getSuccessBody(await angler.api.delete('/account'));
    server.inbox.isRefusing = false;
    await waitForJobs(server);
    await runDelayedJobs(server);
  }, 180_000);

  // If this fails for a new table, give the angler a row in it above.
  test('starts with the angler in every table that can hold one', async () => {
    const expectedTables = [
      ...(await listTablesReferencingUsers()),
      'rate_limits',
      'graphile_worker._private_jobs',
    ];

    expect(expectedTables.filter(name => !tablesBefore.includes(name))).toEqual(
      [],
    );
  });

  test('leaves nothing of the angler in any table', async () => {
    expect(await findTablesContaining(identifyingValues)).toEqual([]);
  });

  test('leaves only other anglers’ files in the media store', async () => {
    expect(filesBefore.length).toBeGreaterThan(otherAnglerFiles.length);
    expect(await listFiles(server.mediaDirectory)).toEqual(otherAnglerFiles);
  });

  test('leaves another angler’s journal', async () => {
    expect((await otherAngler.api.get('/catches')).data.items).toHaveLength(1);
  });
});

test('a measurement that finishes after the deletion leaves no file', async () => {
  const filesBefore = await listFiles(server.mediaDirectory);
  const angler = await signInAngler(server);
  jest.spyOn(measurer, 'measure').mockImplementationOnce(async request => {
    await angler.api.delete('/account');
    return new CannedMeasurer().measure(request);
  });

  await angler.postCatch();
  await waitForJobs(server);

  expect(await listFiles(server.mediaDirectory)).toEqual(filesBefore);
});

test('a deletion is confirmed by email', async () => {
  const angler = await signInAngler(server);

  await angler.api.delete('/account');

  expect(server.inbox.listMessages(angler.email).at(-1).subject).toBe(
    'Your Tailspan account was deleted',
  );
});

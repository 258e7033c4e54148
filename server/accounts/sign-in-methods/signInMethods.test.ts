import {formatPhoneNumber} from '@tailspan/core/accounts/phoneNumber';
import {
  createPhoneNumber,
  getIncorrectCode,
  getLatestCode,
  linkEmail,
  linkNewPhone,
  linkPhone,
  requestLinkCode,
} from '../../../dev/accounts/testMethods';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {runDelayedJobs, waitForJobs} from '../../../dev/server/inspection';
import {
  createApiClient,
  signInAngler,
  type TestAngler,
} from '../../../dev/server/testAngler';
import {
  CODES_PER_CALLER,
  DAILY_CODES_PER_NUMBER,
  HOURLY_CODES_PER_NUMBER,
  LINK_CODES_PER_ACCOUNT,
} from './phoneCodeLimits';

let server: DevServer;
let angler: TestAngler;
let phone: string;

beforeAll(async () => {
  server = await startDevServer();
});

beforeEach(async () => {
  server.inbox.isRefusing = false;
  angler = await signInAngler(server);
  phone = createPhoneNumber();
});

afterAll(() => server.stop());

const sendLinkCode = () => angler.api.post('/auth/phone/send', {phone});

const verifyCode = (code: string) =>
  angler.api.post('/auth/phone/verify', {phone, code});

const sendSignInCode = (api = createApiClient(server.url), recipient = phone) =>
  api.post('/auth/phone/sign-in/send', {phone: recipient});

const sendConcurrently = (
  count: number,
  sendRequest: (index: number) => Promise<any>,
) => Promise.all(Array.from({length: count}, (_, index) => sendRequest(index)));

const listRefusalCodes = (responses: any[]) =>
  responses.flatMap(({data}) => data.code ?? []);

describe('phone codes', () => {
  test('differ from one send to the next', async () => {
    const codes = await sendConcurrently(5, () =>
      requestLinkCode(server, angler, createPhoneNumber()),
    );

    expect(new Set(codes).size).toBeGreaterThan(3);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes get %i', async (minutes, expectedStatus) => {
    const code = await requestLinkCode(server, angler, phone);
    await server.dataSource.query(
      "UPDATE phone_codes SET expires_at = expires_at - $1 * interval '1 minute'",
      [minutes],
    );

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  test('allow five tries even when the tries are concurrent', async () => {
    const code = await requestLinkCode(server, angler, phone);

    const responses = await sendConcurrently(20, () =>
      verifyCode(getIncorrectCode(code)),
    );

    expect(
      listRefusalCodes(responses).filter(
        refusal => refusal === 'code_incorrect',
      ),
    ).toHaveLength(4);
    expect((await verifyCode(code)).data.code).toBe('code_expired');
  });

  test('are stored without the code or the number', async () => {
    const code = await requestLinkCode(server, angler, phone);

    const [row] = await server.dataSource.query(
      'SELECT scope_hash || code_hash AS text FROM phone_codes WHERE user_id = $1',
      [angler.id],
    );

    expect(row.text).not.toMatch(new RegExp(`${code}|${phone.slice(1)}`));
  });

  test('are sent in the caller’s language', async () => {
    await angler.api.post(
      '/auth/phone/send',
      {phone},
      {headers: {'Accept-Language': 'es-MX'}},
    );

    expect(server.inbox.listMessages(phone)[0].text).toContain('código');
  });
});

describe('sends', () => {
  test('to one number are limited across servers', async () => {
    const otherServer = await startDevServer({
      environment: {DATABASE_URL: server.databaseUrl, ROLE: 'api'},
    });
    const urls = [server.url, otherServer.url];

    const responses = await sendConcurrently(
      HOURLY_CODES_PER_NUMBER.maxCount + 1,
      index => sendSignInCode(createApiClient(urls[index % 2])),
    ).finally(otherServer.stop);

    expect(listRefusalCodes(responses)).toEqual(['rate_limited']);
  });

  test('to one number are limited over a day', async () => {
    const responses = [];
    for (let index = 0; index <= DAILY_CODES_PER_NUMBER.maxCount; index++) {
      responses.push(await sendSignInCode());
      await server.dataSource.query(
        'UPDATE rate_limits SET expire = expire - 3600000',
      );
    }

    expect(listRefusalCodes(responses)).toEqual(['rate_limited']);
  });

  test('by one caller are limited', async () => {
    const responses = await sendConcurrently(
      CODES_PER_CALLER.maxCount + 1,
      () => sendSignInCode(angler.api, createPhoneNumber()),
    );

    expect(listRefusalCodes(responses)).toEqual(['rate_limited']);
  });

  test('by one account are limited, from whichever address', async () => {
    const responses = await sendConcurrently(
      LINK_CODES_PER_ACCOUNT.maxCount + 1,
      () =>
        createApiClient(server.url, angler.sessionToken).post(
          '/auth/phone/send',
          {phone: createPhoneNumber()},
        ),
    );

    expect(listRefusalCodes(responses)).toEqual(['rate_limited']);
  });

  test('that fail are reported, and do not count against the number', async () => {
    const {maxCount} = HOURLY_CODES_PER_NUMBER;
    server.inbox.isRefusing = true;
    const responses = await sendConcurrently(maxCount, sendLinkCode);
    server.inbox.isRefusing = false;

    expect(listRefusalCodes(responses)).toEqual(
      Array(maxCount).fill('sms_send_failed'),
    );
    expect((await sendLinkCode()).status).toBe(204);
  });

  test('fail alike for a linked and an unknown number', async () => {
    await linkPhone(server, angler, phone);
    server.inbox.isRefusing = true;

    const responses = [
      await sendSignInCode(angler.api, phone),
      await sendSignInCode(angler.api, createPhoneNumber()),
    ];

    expect(listRefusalCodes(responses)).toEqual([
      'sms_send_failed',
      'sms_send_failed',
    ]);
  });

  test('that fail leave the previous code valid', async () => {
    await sendLinkCode();
    server.inbox.isRefusing = true;
    await sendLinkCode();

    expect((await verifyCode(getLatestCode(server.inbox, phone))).status).toBe(
      200,
    );
  });
});

describe('a change of methods', () => {
  const listNotices = (email: string) =>
    server.inbox
      .listMessages(email)
      .filter(({subject}) => subject.includes('sign-in methods changed'))
      .map(({text}) => text);

  test('is announced to every email, the removed one included', async () => {
    const otherEmail = `other-${angler.email}`;
    await linkEmail(server, angler, otherEmail);

    await angler.api.delete('/auth/email', {params: {email: angler.email}});
    await waitForJobs(server);

    const expectedNotice = expect.stringContaining(
      `Removed from your account: ${angler.email}`,
    );
    expect(listNotices(angler.email)).toContainEqual(expectedNotice);
    expect(listNotices(otherEmail)).toContainEqual(expectedNotice);
  });

  test('during an SMTP outage is announced afterwards', async () => {
    const code = await requestLinkCode(server, angler, phone);
    server.inbox.isRefusing = true;
    await verifyCode(code);
    await waitForJobs(server);

    server.inbox.isRefusing = false;
    await runDelayedJobs(server);

    expect(listNotices(angler.email)).toEqual([
      expect.stringContaining(
        `Added to your account: ${formatPhoneNumber(phone)}`,
      ),
    ]);
  });

  test('that changes nothing is not announced', async () => {
    await linkPhone(server, angler, await linkNewPhone(server, angler));
    await waitForJobs(server);

    expect(listNotices(angler.email)).toHaveLength(1);
  });

  test('reaches the account’s other phones by sync', async () => {
    const {cursor} = (await angler.api.get('/sync')).data;
    await linkPhone(server, angler, phone);

    const {data} = await angler.api.get('/sync', {params: {cursor}});

    expect(data.changes).toMatchObject([{kind: 'account', record: {phone}}]);
  });
});

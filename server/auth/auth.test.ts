import {randomUUID} from 'node:crypto';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {createApiClient, signInAngler} from '../../dev/server/testAngler';
import {ExpiredRowsService} from '../jobs/expiredRows.service';
import {
  EmailLinksService,
  FAILED_ATTEMPTS_PER_CALLER,
  SENDS_PER_CALLER,
  SENDS_PER_EMAIL,
} from './emailLinks.service';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});

afterAll(() => server.stop());

const createEmail = () => `${randomUUID()}@example.com`;

const requestLink = (email: string, api = createApiClient(server.url)) =>
  api.post('/auth/email-link', {email});

const requestToken = async (email = createEmail()) => {
  await requestLink(email);
  return server.inbox.getLatestToken(email);
};

const verifyToken = (token: string, api = createApiClient(server.url)) =>
  api.post('/auth/verify', {token});

const runTimes = (count: number, sendRequest: () => Promise<any>) =>
  Promise.all(Array.from({length: count}, sendRequest));

const countStatus = (responses: any[], status: number) =>
  responses.filter(response => response.status === status).length;

describe('sign-in links', () => {
  test('the first link creates an account, with no name taken from the email', async () => {
    const email = createEmail();
    const {data} = await verifyToken(await requestToken(email));
    expect(data).toMatchObject({
      isNewAccount: true,
      account: {emails: [email], displayName: null},
    });
  });

  test('case and spaces in an email make no difference', async () => {
    const ann = await signInAngler(server, {email: 'ann@example.com'});
    await requestLink(' Ann@Example.com ');
    const {data} = await verifyToken(server.inbox.getLatestToken(ann.email));
    expect(data).toMatchObject({isNewAccount: false, account: {id: ann.id}});
  });

  test('a link works once, even when redeemed concurrently', async () => {
    const token = await requestToken();
    const responses = await runTimes(5, () => verifyToken(token));
    expect(responses.map(({status}) => status).sort()).toEqual([
      200, 400, 400, 400, 400,
    ]);
  });

  test('two links redeemed together create one account', async () => {
    const email = createEmail();
    const tokens = [await requestToken(email), await requestToken(email)];
    const [first, second] = await Promise.all(
      tokens.map(token => verifyToken(token)),
    );
    expect(first.data.account.id).toBe(second.data.account.id);
  });

  test('an expired link is refused', async () => {
    const token = await requestToken();
    await server.dataSource.query(
      "UPDATE email_links SET expires_at = expires_at - interval '15 minutes'",
    );
    expect((await verifyToken(token)).data.code).toBe('link_invalid');
  });

  test('an expired link is deleted with its email', async () => {
    await requestToken();
    await server.dataSource.query(
      "UPDATE email_links SET expires_at = '2020-01-01'",
    );
    await server.app.get(ExpiredRowsService).deleteExpiredRows();
    expect(await server.dataSource.query('TABLE email_links')).toEqual([]);
  });

  test('a link for adding an email cannot sign in', async () => {
    const {id: userId} = await signInAngler(server);
    const email = createEmail();
    await server.app.get(EmailLinksService).sendLink({
      email,
      userId,
      purpose: 'link-email',
      language: 'en',
      clientAddress: 'test',
    });
    expect((await verifyToken(server.inbox.getLatestToken(email))).status).toBe(
      400,
    );
  });

  test('the link’s page has a button that opens the app', async () => {
    const email = createEmail();
    const token = await requestToken(email);
    const page = await fetch(server.inbox.getLatestLink(email));
    expect(await page.text()).toContain(
      `href="tailspan://sign-in?token=${token}"`,
    );
  });

  test('a mail scanner that opens the link does not consume it', async () => {
    const email = createEmail();
    const token = await requestToken(email);
    const {status} = await fetch(server.inbox.getLatestLink(email), {
      redirect: 'manual',
    });
    expect(status).toBe(200);
    expect((await verifyToken(token)).status).toBe(200);
  });

  test('a token stays text in the link’s page', async () => {
    const page = await fetch(
      `${server.url}/auth/link/sign-in?token="><script>`,
    );
    expect(await page.text()).toContain('token=%22%3E%3Cscript%3E"');
  });

  test('the email follows the request’s language', async () => {
    const email = createEmail();
    await createApiClient(server.url).post(
      '/auth/email-link',
      {email},
      {headers: {'Accept-Language': 'es-MX'}},
    );
    expect(server.inbox.listMessages(email)[0].subject).toBe(
      'Inicia sesión en Tailspan',
    );
  });

  test('the answer does not reveal who has an account', async () => {
    const {email} = await signInAngler(server);
    const known = await requestLink(email);
    const unknown = await requestLink(createEmail());
    expect([known.status, known.data]).toEqual([unknown.status, unknown.data]);
  });

  test.each([
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('the address %j is refused', async email => {
    expect((await requestLink(email)).data.fieldErrors).toEqual({
      email: 'invalid_email',
    });
  });

  test('the database holds neither a link’s token nor a session’s', async () => {
    const {sessionToken, email} = await signInAngler(server);
    const linkToken = await requestToken(email);
    const storedText = JSON.stringify([
      await server.dataSource.query('TABLE email_links'),
      await server.dataSource.query('TABLE sessions'),
    ]);
    expect(storedText).toContain(email);
    expect(storedText).not.toContain(linkToken);
    expect(storedText).not.toContain(sessionToken);
  });

  test('failed sends are errors that can be retried without a lockout', async () => {
    const email = createEmail();
    server.inbox.isRefusing = true;
    const [failure] = await runTimes(SENDS_PER_EMAIL.maxCount, () =>
      requestLink(email),
    );
    server.inbox.isRefusing = false;
    expect(failure.data).toMatchObject({
      statusCode: 502,
      code: 'mail_send_failed',
    });
    expect((await requestLink(email)).status).toBe(204);
  });
});

describe('rate limits', () => {
  test('sends to one email are limited across callers', async () => {
    const email = createEmail();
    await runTimes(SENDS_PER_EMAIL.maxCount, () => requestLink(email));
    const {status, headers} = await requestLink(email);
    expect(status).toBe(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(800);
  });

  test('sends by one caller are limited across emails', async () => {
    const api = createApiClient(server.url);
    const responses = await runTimes(SENDS_PER_CALLER.maxCount + 1, () =>
      requestLink(createEmail(), api),
    );
    expect(countStatus(responses, 429)).toBe(1);
  });

  test('guesses are limited', async () => {
    const api = createApiClient(server.url);
    const responses = await runTimes(
      FAILED_ATTEMPTS_PER_CALLER.maxCount + 1,
      () => verifyToken('guess', api),
    );
    expect(countStatus(responses, 429)).toBe(1);
  });

  test('X-Forwarded-For is ignored unless the proxy is trusted', async () => {
    const directServer = await startDevServer({
      environment: {TRUSTED_PROXIES: ''},
    });
    const responses = await runTimes(
      FAILED_ATTEMPTS_PER_CALLER.maxCount + 1,
      () => verifyToken('guess', createApiClient(directServer.url)),
    ).finally(directServer.stop);
    expect(countStatus(responses, 429)).toBe(1);
  });
});

describe('sessions', () => {
  const getStatuses = (...anglers) =>
    Promise.all(
      anglers.map(async ({api}) => (await api.get('/account')).status),
    );

  test('signing out ends only this session', async () => {
    const phone = await signInAngler(server);
    const tablet = await signInAngler(server, {email: phone.email});
    await phone.api.delete('/auth/session');
    expect(await getStatuses(phone, tablet)).toEqual([401, 200]);
  });

  test('signing out everywhere ends every session of this account only', async () => {
    const phone = await signInAngler(server);
    const tablet = await signInAngler(server, {email: phone.email});
    const otherAngler = await signInAngler(server);
    await phone.api.delete('/auth/sessions');
    expect(await getStatuses(phone, tablet, otherAngler)).toEqual([
      401, 401, 200,
    ]);
  });

  test('an expired session is refused', async () => {
    const angler = await signInAngler(server);
    await server.dataSource.query('UPDATE sessions SET expires_at = now()');
    expect(await getStatuses(angler)).toEqual([401]);
  });

  test('use extends a session', async () => {
    const angler = await signInAngler(server);
    const addAge = () =>
      server.dataSource.query(
        "UPDATE sessions SET expires_at = expires_at - interval '300 days'",
      );
    await addAge();
    await angler.api.get('/account');
    await addAge();
    expect(await getStatuses(angler)).toEqual([200]);
  });
});

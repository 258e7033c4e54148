import {createApiClient, signInAngler} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

describeContract(api => {
  const requestToken = async (typedEmail: string, email = typedEmail) => {
    await createApiClient(api.url).post('/auth/email-link', {
      email: typedEmail,
    });
    return api.inbox.getLatestToken(email);
  };

  const verifyToken = (token: string, units?: string) =>
    createApiClient(api.url).post('/auth/verify', {token, units});

  test('the first sign-in creates an account', async () => {
    const {data} = await verifyToken(
      await requestToken('new@example.com'),
      'imperial',
    );

    expect(data).toEqual({
      sessionToken: expect.any(String),
      isNewAccount: true,
      account: {
        id: expect.any(String),
        displayName: null,
        emails: ['new@example.com'],
        phone: null,
        units: 'imperial',
        createdAt: expect.any(String),
      },
    });
  });

  test('an email with other case and spaces reaches the same account', async () => {
    const {id} = await signInAngler(api, {email: 'ann@example.com'});

    const {data} = await verifyToken(
      await requestToken(' Ann@Example.com ', 'ann@example.com'),
    );

    expect(data).toMatchObject({isNewAccount: false, account: {id}});
  });

  test('a link works once', async () => {
    const token = await requestToken('once@example.com');
    await verifyToken(token);

    const {data} = await verifyToken(token);

    expect(data).toMatchObject({statusCode: 400, code: 'link_invalid'});
  });

  test('an invalid email is refused by field', async () => {
    const {data} = await createApiClient(api.url).post('/auth/email-link', {
      email: 'ann',
    });

    expect(data).toMatchObject({
      statusCode: 400,
      code: 'invalid_request',
      fieldErrors: {email: 'invalid_email'},
    });
  });

  test.each(['/account', '/catches', '/products', '/species', '/sync'])(
    'GET %s needs a session',
    async path => {
      const {data} = await createApiClient(api.url).get(path);

      expect(data).toMatchObject({statusCode: 401, code: 'unauthenticated'});
    },
  );

  test.each([
    ['/auth/session', 200],
    ['/auth/sessions', 401],
  ])(
    'after DELETE %s, the other phone gets %i',
    async (path, expectedStatus) => {
      const firstPhone = await signInAngler(api);
      const secondPhone = await signInAngler(api, {email: firstPhone.email});

      await firstPhone.api.delete(path);

      expect((await firstPhone.api.get('/account')).status).toBe(401);
      expect((await secondPhone.api.get('/account')).status).toBe(
        expectedStatus,
      );
    },
  );

  test('an account edit keeps the other fields', async () => {
    const angler = await signInAngler(api, {displayName: ' Ann  Lee '});

    const {data} = await angler.api.patch('/account', {units: 'imperial'});

    expect(data).toMatchObject({displayName: 'Ann Lee', units: 'imperial'});
  });
});

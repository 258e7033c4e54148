import {randomUUID} from 'node:crypto';
import {MAX_EMAIL_COUNT} from '@tailspan/core/accounts/signInMethods';
import {
  createPhoneNumber,
  getIncorrectCode,
  getLatestCode,
  linkEmail,
  linkNewPhone,
  linkPhone,
  postSignInCode,
  requestLinkCode,
  requestSignInCode,
} from '../../dev/accounts/testMethods';
import {
  createApiClient,
  signInAngler,
  type TestAngler,
} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

const createEmail = () => `${randomUUID()}@example.com`;

const getAccount = async ({api}: TestAngler) =>
  (await api.get('/account')).data;

const removeEmail = ({api}: TestAngler, email: string) =>
  api.delete('/auth/email', {params: {email}});

describeContract(api => {
  let angler: TestAngler;

  beforeEach(async () => {
    angler = await signInAngler(api);
  });

  describe('a phone number', () => {
    test('signs in to the account that linked it', async () => {
      const phone = await linkNewPhone(api, angler);

      const {data} = await postSignInCode(
        api,
        phone,
        await requestSignInCode(api, phone),
      );

      const phoneApi = createApiClient(api.url, data.sessionToken);
      expect((await phoneApi.get('/account')).data).toMatchObject({
        id: angler.id,
        phone,
      });
    });

    test('and its code are taken as people type them', async () => {
      await angler.api.post('/auth/phone/send', {phone: ' +44 (0)7400 123456'});
      const code = getLatestCode(api.inbox, '+447400123456');

      const {data} = await angler.api.post('/auth/phone/verify', {
        phone: '+44 7400-123-456',
        code: `${code.slice(0, 3)} ${code.slice(3)} `,
      });

      expect(data.phone).toBe('+447400123456');
    });

    test('that is malformed is refused by field', async () => {
      const {data} = await angler.api.post('/auth/phone/send', {phone: '555'});

      expect(data.fieldErrors).toEqual({phone: 'invalid_phone'});
    });

    test('of another account stays there', async () => {
      const phone = await linkNewPhone(api, angler);

      const {data} = await linkPhone(api, await signInAngler(api), phone);

      expect(data).toMatchObject({statusCode: 409, code: 'phone_in_use'});
      expect(await getAccount(angler)).toMatchObject({phone});
    });

    test('that no account has is answered like one that has', async () => {
      const phone = createPhoneNumber();

      const {status} = await angler.api.post('/auth/phone/sign-in/send', {
        phone,
      });
      const {data} = await postSignInCode(api, phone, '123456');

      expect([status, data.code]).toEqual([204, 'code_incorrect']);
    });

    test('that no account has is sent an explanation and no code', async () => {
      const phone = createPhoneNumber();

      await angler.api.post('/auth/phone/sign-in/send', {phone});

      expect(api.inbox.listMessages(phone)).toMatchObject([
        {text: expect.stringMatching(/^No Tailspan account\D+$/)},
      ]);
    });
  });

  describe('a code', () => {
    test('works once', async () => {
      const phone = await linkNewPhone(api, angler);
      const code = await requestSignInCode(api, phone);
      await postSignInCode(api, phone, code);

      const {data} = await postSignInCode(api, phone, code);

      expect(data).toMatchObject({statusCode: 400, code: 'code_expired'});
    });

    test.each([
      [4, 200],
      [5, 400],
    ])('after %i wrong tries gets %i', async (failureCount, expectedStatus) => {
      const phone = await linkNewPhone(api, angler);
      const code = await requestSignInCode(api, phone);
      for (let index = 0; index < failureCount; index++) {
        await postSignInCode(api, phone, getIncorrectCode(code));
      }

      const {status} = await postSignInCode(api, phone, code);

      expect(status).toBe(expectedStatus);
    });

    test('stops working when its number is removed', async () => {
      const phone = await linkNewPhone(api, angler);
      const code = await requestSignInCode(api, phone);
      await angler.api.delete('/auth/phone');

      const {data} = await postSignInCode(api, phone, code);

      expect(data.code).toBe('code_expired');
    });

    test('for linking does not sign in', async () => {
      const phone = await linkNewPhone(api, angler);
      const code = await requestLinkCode(api, angler, phone);

      const {data} = await postSignInCode(api, phone, code);

      expect(data.code).toBe('code_expired');
    });

    test('for linking works only for the account that asked for it', async () => {
      const phone = createPhoneNumber();
      const code = await requestLinkCode(api, await signInAngler(api), phone);

      const {data} = await angler.api.post('/auth/phone/verify', {phone, code});

      expect(data.code).toBe('code_expired');
    });
  });

  describe('an email', () => {
    test('signs in to the account that linked it', async () => {
      const email = createEmail();
      await linkEmail(api, angler, email);

      expect((await signInAngler(api, {email})).id).toBe(angler.id);
    });

    test('of another account stays there', async () => {
      const {data} = await linkEmail(
        api,
        await signInAngler(api),
        angler.email,
      );

      expect(data).toMatchObject({statusCode: 409, code: 'email_in_use'});
      expect(await getAccount(angler)).toMatchObject({emails: [angler.email]});
    });

    test('is not linked by a link that another account asked for', async () => {
      const email = createEmail();
      await (await signInAngler(api)).api.post('/auth/email/send', {email});

      const {data} = await angler.api.post('/auth/email/verify', {
        token: api.inbox.getLatestToken(email),
      });

      expect(data.code).toBe('link_invalid');
    });

    test('beyond the limit is refused', async () => {
      for (let count = 1; count < MAX_EMAIL_COUNT; count++) {
        await linkEmail(api, angler, createEmail());
      }

      const {data} = await linkEmail(api, angler, createEmail());

      expect(data).toMatchObject({statusCode: 409, code: 'too_many_emails'});
      expect((await getAccount(angler)).emails).toHaveLength(MAX_EMAIL_COUNT);
    });

    test('that was removed no longer reaches the account', async () => {
      await linkEmail(api, angler, createEmail());

      await removeEmail(angler, angler.email);

      expect((await signInAngler(api, {email: angler.email})).id).not.toBe(
        angler.id,
      );
    });

    test('cannot be removed by another account', async () => {
      const {data: account} = await linkEmail(api, angler, createEmail());

      await removeEmail(await signInAngler(api), angler.email);

      expect(await getAccount(angler)).toEqual(account);
    });

    test('remains when the last two are removed concurrently', async () => {
      const {data: account} = await linkEmail(api, angler, createEmail());

      const responses = await Promise.all(
        account.emails.map(email => removeEmail(angler, email)),
      );

      expect(responses.map(({data}) => data.code)).toContain('last_email');
      expect((await getAccount(angler)).emails).toHaveLength(1);
    });
  });
});

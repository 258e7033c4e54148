import {parseInput} from '@tailspan/core/api/parseInput';
import {
  emailLinkRequestSchema,
  verifyRequestSchema,
} from '@tailspan/core/auth/auth';
import {createEmailLinks} from '../emailLinks';
import {getSessionToken, type RegisterRoutes} from '../fakeStore';

export const registerAuthRoutes: RegisterRoutes = (router, store) => {
  const signInLinks = createEmailLinks(store, 'sign-in');

  router.post('/auth/email-link', (request, response) => {
    signInLinks.sendLink(
      parseInput(emailLinkRequestSchema, request.body).email,
    );
    response.status(204).end();
  });

  router.post('/auth/verify', (request, response) => {
    const {token, units} = parseInput(verifyRequestSchema, request.body);
    const email = signInLinks.redeemLink(token);
    const existingAccount = store.findAccountByMethod(email);
    const account = existingAccount ?? store.createAccount(email, units);
    response.json(store.createSession(account, !existingAccount));
  });

  router.delete('/auth/session', (request, response) => {
    store.authenticate(request);
    store.accountIdsBySessionToken.delete(getSessionToken(request));
    response.status(204).end();
  });

  router.delete('/auth/sessions', (request, response) => {
    const {id} = store.authenticate(request);
    for (const [sessionToken, accountId] of store.accountIdsBySessionToken) {
      if (accountId === id) {
        store.accountIdsBySessionToken.delete(sessionToken);
      }
    }
    response.status(204).end();
  });
};

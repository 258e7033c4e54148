import {
  emailVerificationSchema,
  MAX_EMAIL_COUNT,
} from '@tailspan/core/accounts/signInMethods';
import {parseInput} from '@tailspan/core/api/parseInput';
import {emailLinkRequestSchema} from '@tailspan/core/auth/auth';
import {createEmailLinks} from '../emailLinks';
import type {RegisterRoutes} from '../fakeStore';
import {createMethodError} from './methodError';

export const registerEmailRoutes: RegisterRoutes = (router, store) => {
  const links = createEmailLinks(store, 'link-email');

  router.post('/auth/email/send', (request, response) => {
    const {id} = store.authenticate(request);
    links.sendLink(parseInput(emailLinkRequestSchema, request.body).email, id);
    response.status(204).end();
  });

  router.post('/auth/email/verify', (request, response) => {
    const account = store.authenticate(request);
    const {token} = parseInput(emailVerificationSchema, request.body);
    const email = links.redeemLink(token, account.id);
    const emails = [...new Set([...account.emails, email])];
    if (emails.length > MAX_EMAIL_COUNT) {
      throw createMethodError('too_many_emails');
    }
    if ((store.findAccountByMethod(email) ?? account) !== account) {
      throw createMethodError('email_in_use');
    }
    response.json(store.putAccount({...account, emails}));
  });

  router.delete('/auth/email', (request, response) => {
    const account = store.authenticate(request);
    const {email} = parseInput(emailLinkRequestSchema, request.query);
    const emails = account.emails.filter(ownEmail => ownEmail !== email);
    if (emails.length === 0) {
      throw createMethodError('last_email');
    }
    response.json(store.putAccount({...account, emails}));
  });
};

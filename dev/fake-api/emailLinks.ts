import {randomUUID} from 'node:crypto';
import {
  type AuthErrorCode,
  EMAIL_LINK_LIFETIME_MINUTES,
} from '@tailspan/core/auth/auth';
import {FakeApiError} from './fakeApiError';
import type {FakeStore} from './fakeStore';

/** Issues and redeems the single-use links of one purpose, such as `sign-in`. */
export const createEmailLinks = (store: FakeStore, purpose: string) => {
  const linksByToken = new Map<string, {email: string; expiresAt: number}>();

  const sendLink = (email: string): void => {
    const token = randomUUID();
    const expiresAt = Date.now() + EMAIL_LINK_LIFETIME_MINUTES * 60_000;
    const link = `${store.appLinkPrefix}${purpose}?token=${token}`;
    linksByToken.set(token, {email, expiresAt});
    store.sendMessage(email, link, link);
  };

  /** Returns the email that the link was sent to. */
  const redeemLink = (token: string): string => {
    const link = linksByToken.get(token);
    linksByToken.delete(token);
    if (!link || link.expiresAt < Date.now()) {
      throw new FakeApiError<AuthErrorCode>(400, 'link_invalid');
    }
    return link.email;
  };

  return {sendLink, redeemLink};
};

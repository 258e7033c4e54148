import {randomUUID} from 'node:crypto';
import {
  type AuthErrorCode,
  EMAIL_LINK_LIFETIME_MINUTES,
} from '@tailspan/core/auth/auth';
import {FakeApiError} from './fakeApiError';
import type {FakeStore} from './fakeStore';

interface IssuedLink {
  email: string;
  /** The only account that can redeem the link; absent for a sign-in. */
  accountId?: string;
  expiresAt: number;
}

/** Issues and redeems the single-use links of one purpose, such as `sign-in`. */
export const createEmailLinks = (store: FakeStore, purpose: string) => {
  const linksByToken = new Map<string, IssuedLink>();

  const sendLink = (email: string, accountId?: string): void => {
    const token = randomUUID();
    const expiresAt = Date.now() + EMAIL_LINK_LIFETIME_MINUTES * 60_000;
    const link = `${store.appLinkPrefix}${purpose}?token=${token}`;
    linksByToken.set(token, {email, accountId, expiresAt});
    store.sendMessage(email, link, link);
  };

  /** Returns the email that the link was sent to. */
  const redeemLink = (token: string, accountId?: string): string => {
    const link = linksByToken.get(token);
    if (!link || link.accountId !== accountId || link.expiresAt < Date.now()) {
      throw new FakeApiError<AuthErrorCode>(400, 'link_invalid');
    }
    linksByToken.delete(token);
    return link.email;
  };

  return {sendLink, redeemLink};
};

import type {Account} from '@tailspan/core/accounts/account';
import type {PhoneVerification} from '@tailspan/core/accounts/signInMethods';
import type {SignInResult} from '@tailspan/core/auth/auth';
import type {AxiosResponse} from 'axios';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import type {Session} from '../../session/session';
import {putServerAccount} from './editAccount';

/** The locale selects the language of the SMS or email that a request causes. */
const getRequestConfig = (locale: string) => ({
  headers: {'Accept-Language': locale},
});

/** Every action needs a connection, and rejects with an ApiError. */
export const createSignInMethodActions = (
  {client, database}: AccountResources,
  locale: string,
) => {
  const config = getRequestConfig(locale);
  const storeAccount = ({data}: AxiosResponse<Account>) =>
    writeBatch(database, batch => putServerAccount(batch, data));

  return {
    sendEmailLink: (email: string) =>
      client.post('/auth/email/send', {email}, config),
    linkEmail: (token: string) =>
      client.post('/auth/email/verify', {token}, config).then(storeAccount),
    removeEmail: (email: string) =>
      client
        .delete('/auth/email', {...config, params: {email}})
        .then(storeAccount),
    sendPhoneCode: (phone: string) =>
      client.post('/auth/phone/send', {phone}, config),
    linkPhone: (verification: PhoneVerification) =>
      client
        .post('/auth/phone/verify', verification, config)
        .then(storeAccount),
    removePhone: () => client.delete('/auth/phone', config).then(storeAccount),
  };
};

export const sendSignInCode = (
  session: Session,
  phone: string,
  locale: string,
) =>
  session
    .getClient()
    .post('/auth/phone/sign-in/send', {phone}, getRequestConfig(locale));

export const signInByCode = async (
  session: Session,
  verification: PhoneVerification,
): Promise<void> => {
  const {data} = await session
    .getClient()
    .post<SignInResult>('/auth/phone/sign-in/verify', verification);
  await session.signIn(data);
};

/** Needs a connection. This phone stays signed in if the others could not be signed out. */
export const signOutEverywhere = async (session: Session): Promise<void> => {
  await session.getClient().delete('/auth/sessions');
  await session.signOut();
};

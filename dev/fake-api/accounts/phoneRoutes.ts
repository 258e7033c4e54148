import {
  MAX_PHONE_CODE_FAILURES,
  PHONE_CODE_LIFETIME_MINUTES,
  phoneCodeRequestSchema,
  phoneVerificationSchema,
} from '@tailspan/core/accounts/signInMethods';
import {parseInput} from '@tailspan/core/api/parseInput';
import {generatePhoneCode} from '../../../server/accounts/sign-in-methods/generatePhoneCode';
import {UNKNOWN_NUMBER_TEXT} from '../../../server/accounts/sign-in-methods/phoneCodeText';
import type {RegisterRoutes} from '../fakeStore';
import {createMethodError} from './methodError';

interface IssuedCode {
  code: string;
  failureCount: number;
  expiresAt: number;
}

export const registerPhoneRoutes: RegisterRoutes = (router, store) => {
  const codesByScope = new Map<string, IssuedCode>();

  const issueCode = (scope: string): string => {
    const code = generatePhoneCode();
    const expiresAt = Date.now() + PHONE_CODE_LIFETIME_MINUTES * 60_000;
    codesByScope.set(scope, {code, failureCount: 0, expiresAt});
    return code;
  };

  const redeemCode = (scope: string, code: string): void => {
    const issued = codesByScope.get(scope);
    if (!issued || issued.expiresAt < Date.now()) {
      throw createMethodError('code_expired');
    }
    if (issued.code === code) {
      codesByScope.delete(scope);
      return;
    }
    issued.failureCount += 1;
    if (issued.failureCount < MAX_PHONE_CODE_FAILURES) {
      throw createMethodError('code_incorrect');
    }
    codesByScope.delete(scope);
    throw createMethodError('code_expired');
  };

  router.post('/auth/phone/send', (request, response) => {
    const {id} = store.authenticate(request);
    const {phone} = parseInput(phoneCodeRequestSchema, request.body);
    store.sendMessage(phone, issueCode(`link-phone ${phone} ${id}`));
    response.status(204).end();
  });

  router.post('/auth/phone/verify', (request, response) => {
    const account = store.authenticate(request);
    const {phone, code} = parseInput(phoneVerificationSchema, request.body);
    redeemCode(`link-phone ${phone} ${account.id}`, code);
    if ((store.findAccountByMethod(phone) ?? account) !== account) {
      throw createMethodError('phone_in_use');
    }
    response.json(store.putAccount({...account, phone}));
  });

  router.delete('/auth/phone', (request, response) => {
    response.json(
      store.putAccount({...store.authenticate(request), phone: null}),
    );
  });

  router.post('/auth/phone/sign-in/send', (request, response) => {
    const {phone} = parseInput(phoneCodeRequestSchema, request.body);
    const account = store.findAccountByMethod(phone);
    const code = issueCode(`sign-in ${phone} ${account?.id}`);
    store.sendMessage(phone, account ? code : UNKNOWN_NUMBER_TEXT.en);
    response.status(204).end();
  });

  router.post('/auth/phone/sign-in/verify', (request, response) => {
    const {phone, code} = parseInput(phoneVerificationSchema, request.body);
    const account = store.findAccountByMethod(phone);
    redeemCode(`sign-in ${phone} ${account?.id}`, code);
    if (!account) {
      throw createMethodError('code_expired');
    }
    response.json(store.createSession(account));
  });
};

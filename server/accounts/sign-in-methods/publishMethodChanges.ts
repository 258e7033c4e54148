import type {Account} from '@tailspan/core/accounts/account';
import {formatPhoneNumber} from '@tailspan/core/accounts/phoneNumber';
import type {EntityManager} from 'typeorm';
import type {Language} from '../../http/language.decorator';
import {getAccount, recordAccountChange} from '../accountQueries';
import {enqueueNotice} from '../notices/noticeQueue';
import {createMethodsNotice} from '../notices/noticeText';

const listMethods = ({emails, phone}: Account): string[] =>
  phone ? [...emails, formatPhoneNumber(phone)] : emails;

const subtractMethods = (account: Account, otherAccount: Account): string[] =>
  listMethods(account).filter(
    method => !listMethods(otherAccount).includes(method),
  );

/**
 * Announces how the sign-in methods differ from previousAccount, to the account's
 * phones and to its emails, a removed one included. Returns the current account.
 */
export const publishMethodChanges = async (
  manager: EntityManager,
  previousAccount: Account,
  language: Language,
): Promise<Account> => {
  const account = await getAccount(manager, previousAccount.id);
  const addedMethods = subtractMethods(account, previousAccount);
  const removedMethods = subtractMethods(previousAccount, account);
  if (addedMethods.length === 0 && removedMethods.length === 0) {
    return account;
  }
  await recordAccountChange(manager, account.id);
  const notice = createMethodsNotice(language, addedMethods, removedMethods);
  for (const email of new Set([...previousAccount.emails, ...account.emails])) {
    await enqueueNotice(manager, account.id, email, notice);
  }
  return account;
};

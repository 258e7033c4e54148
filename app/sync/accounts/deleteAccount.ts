import type {AccountContext} from '../../session/accountContext';
import type {Session} from '../../session/session';
import {deleteSharedRecords} from '../science/deleteSharedRecords';
import {deleteWithdrawalTokens} from '../science/withdrawalTokens';
import {deleteServerAccount} from './deleteServerAccount';

interface DeletionOptions {
  shouldDeleteShared: boolean;
  locale: string;
}

/** The phone is erased last, so that a failure at an earlier step loses nothing and can be retried. */
export const deleteAccount = async (
  session: Session,
  context: AccountContext,
  {shouldDeleteShared, locale}: DeletionOptions,
): Promise<void> => {
  if (shouldDeleteShared) {
    await deleteSharedRecords(context);
  }
  await deleteServerAccount(context, locale);
  await session.eraseAccount();
  await deleteWithdrawalTokens(context);
};

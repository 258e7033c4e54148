import type {Account} from '@tailspan/core/accounts/account';
import {editAccountOperation, putServerAccount} from '../accounts/editAccount';
import type {ChangeApplier, SyncFeature} from '../syncFeature';

const applyAccountChanges: ChangeApplier<Account> = async (
  batch,
  {records},
) => {
  for (const account of records) {
    await putServerAccount(batch, account);
  }
};

export const accountsFeature: SyncFeature = {
  operations: [editAccountOperation],
  changeAppliers: {account: applyAccountChanges},
};

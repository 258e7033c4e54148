import type {Account} from '@tailspan/core/accounts/account';
import {ownAccountTable} from '../../database/tables/ownAccount';
import type {ChangeApplier, SyncFeature} from '../syncFeature';

const applyAccountChanges: ChangeApplier<Account> = (batch, {records}) =>
  ownAccountTable.put(batch, records);

export const ownAccountFeature: SyncFeature = {
  changeAppliers: {account: applyAccountChanges},
};

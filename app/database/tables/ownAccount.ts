import type {Account, AccountEdit} from '@tailspan/core/accounts/account';
import {defineDocumentTable, DocumentModel} from '../documentTable';

export interface LocalAccount extends Account {
  /** An edit that this phone shows and that the server refused. */
  refusedEdit?: AccountEdit;
}

class OwnAccountModel extends DocumentModel {
  static table = 'own_account';
}

/** Holds one row: the account that this database belongs to. */
export const ownAccountTable = defineDocumentTable<LocalAccount>({
  modelClass: OwnAccountModel,
  getId: ({id}) => id,
});

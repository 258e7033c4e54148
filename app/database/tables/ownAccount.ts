import type {Account} from '@tailspan/core/accounts/account';
import {defineDocumentTable, DocumentModel} from '../documentTable';

class OwnAccountModel extends DocumentModel {
  static table = 'own_account';
}

/** Holds one row: the account that this database belongs to. */
export const ownAccountTable = defineDocumentTable<Account>({
  modelClass: OwnAccountModel,
  getId: ({id}) => id,
});

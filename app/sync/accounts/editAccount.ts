import {Q} from '@nozbe/watermelondb';
import {
  type Account,
  type AccountEdit,
  accountEditSchema,
} from '@tailspan/core/accounts/account';
import {parseInput} from '@tailspan/core/api/parseInput';
import {ownAccountTable} from '../../database/tables/ownAccount';
import {type Batch, writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {enqueueItem, fetchOutboxItems, type OutboxOperation} from '../outbox';

export const editAccountOperation: OutboxOperation<AccountEdit> = {
  type: 'account.edit',

  send: async ({client}, {payload}) => {
    await client.patch('/account', payload);
    return 'done';
  },

  recordRefusal: ({database}, {subjectId, payload}) =>
    writeBatch(database, async batch => {
      const account = await ownAccountTable.find(database, subjectId);
      if (account) {
        const refusedEdit = {...account.refusedEdit, ...payload};
        await ownAccountTable.put(batch, [{...account, refusedEdit}]);
      }
    }),
};

/** Stores the server's account, with this phone's unsent edits on top. */
export const putServerAccount = async (
  batch: Batch,
  account: Account,
): Promise<void> => {
  const items = await fetchOutboxItems(
    batch.database,
    Q.where('operation_type', editAccountOperation.type),
    Q.sortBy('sequence'),
  );
  const unsentEdits = items.map(({payload}) => payload);
  await ownAccountTable.put(batch, [
    Object.assign({}, account, ...unsentEdits),
  ]);
};

/** Works offline. A refused edit is sent again along with this one. */
export const editAccount = (
  {database, accountId}: AccountResources,
  edit: AccountEdit,
): Promise<void> =>
  writeBatch(database, async batch => {
    const account = await ownAccountTable.find(database, accountId);
    const fullEdit = parseInput(accountEditSchema, {
      ...account?.refusedEdit,
      ...edit,
    });
    if (account) {
      await ownAccountTable.put(batch, [
        {...account, ...fullEdit, refusedEdit: undefined},
      ]);
    }
    await enqueueItem(batch, editAccountOperation, accountId, fullEdit);
  });

/** Needs a connection, because the server refuses the join or post that follows without the name. */
export const sendDisplayName = async (
  {client, database}: AccountResources,
  displayName: string,
): Promise<void> => {
  const {data} = await client.patch<Account>('/account', {displayName});
  await writeBatch(database, batch => putServerAccount(batch, data));
};

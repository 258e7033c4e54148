import {Database} from '@nozbe/watermelondb';
import type {CreateDatabaseAdapter} from '../device/databaseAdapter';
import {migrations, schema, tables} from './schema';
import {ownAccountTable} from './tables/ownAccount';

/** Opens the database of one account. Call it once an account in a process. */
export const openDatabase = (
  createDatabaseAdapter: CreateDatabaseAdapter,
  accountId: string,
): Promise<Database> =>
  new Promise((resolve, reject) => {
    const database = new Database({
      adapter: createDatabaseAdapter({
        databaseName: `account-${accountId}`,
        schema,
        migrations,
        onSetUpError: reject,
      }),
      modelClasses: tables.map(({modelClass}) => modelClass),
    });
    // An adapter has no ready event; it holds queries back until its set-up ends.
    ownAccountTable.count(database).then(() => resolve(database), reject);
  });

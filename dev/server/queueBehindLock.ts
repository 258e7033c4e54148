import {queryDatabase, runWithConnection} from './database';
import type {DevServices} from './devServices';
import {waitUntil} from './waitUntil';

const countLockWaiters = async (databaseUrl: string): Promise<number> => {
  const rows = await queryDatabase(
    databaseUrl,
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
};

/** Reproduces a race: holds lockSql's lock until each operation, started in order, is blocked in PostgreSQL. */
export const queueBehindLock = <TResult>(
  {databaseUrl}: Pick<DevServices, 'databaseUrl'>,
  lockSql: string,
  operations: Array<() => Promise<TResult>>,
): Promise<TResult[]> =>
  runWithConnection(databaseUrl, async client => {
    await client.query(`BEGIN; ${lockSql}`);
    const results: Array<Promise<TResult>> = [];
    for (const startOperation of operations) {
      results.push(startOperation());
      await waitUntil(
        async () => (await countLockWaiters(databaseUrl)) >= results.length,
      );
    }
    await client.query('COMMIT');
    return Promise.all(results);
  });

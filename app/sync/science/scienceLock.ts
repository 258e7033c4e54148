import type {Database} from '@nozbe/watermelondb';
import pLimit, {type Limit} from 'p-limit';

const locksByDatabase = new WeakMap<Database, Limit>();

/**
 * Serializes an account's science requests, from the outbox and from screens,
 * so that no record is created during a deletion. Not reentrant.
 */
export const runWithScienceLock = <TResult>(
  database: Database,
  operation: () => Promise<TResult>,
): Promise<TResult> => {
  const lock = locksByDatabase.get(database) ?? pLimit(1);
  locksByDatabase.set(database, lock);
  return lock(operation);
};

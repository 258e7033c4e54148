import type {EntityManager} from 'typeorm';
import {UnauthenticatedApiException} from '../http/api.exception';

export interface ChangedRecord {
  userId: string;
  kind: string;
  id: string;
}

/**
 * Serializes the writes of these anglers until the transaction ends. Take it
 * before any other row lock, because recordChange needs it too.
 * Resolves to the number of those anglers who exist.
 */
export const lockUsers = async (
  manager: EntityManager,
  userIds: string[],
): Promise<number> => {
  // The timeout frees the lock of a machine that vanishes without closing its connection.
  const rows = await manager.query<unknown[]>(
    `SELECT set_config('idle_in_transaction_session_timeout', '30s', true)
     FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
    [userIds],
  );
  return rows.length;
};

/** Locks a request's caller. Throws a 401 if the account was deleted after the session was checked. */
export const lockUser = async (
  manager: EntityManager,
  userId: string,
): Promise<void> => {
  if ((await lockUsers(manager, [userId])) === 0) {
    throw new UnauthenticatedApiException();
  }
};

/**
 * Moves the records to the end of their owners' sync feeds.
 *
 * The version comes from the user's row, which stays locked until commit, so
 * versions become visible in order and a cursor cannot pass an uncommitted one.
 * It never falls below the time in microseconds, so changes made after a restore
 * from backup are still ahead of the cursors that phones hold.
 */
export const recordChanges = async (
  manager: EntityManager,
  records: ChangedRecord[],
): Promise<void> => {
  const userIds = records.map(record => record.userId);
  if (new Set(userIds).size > 1) {
    await lockUsers(manager, userIds);
  }
  await manager.query(
    `WITH changed AS (
       SELECT DISTINCT * FROM unnest($1::uuid[], $2::text[], $3::text[])
         AS input (user_id, kind, record_id)
     ), advanced AS (
       UPDATE users
       SET sync_version = totals.change_count + greatest(
         sync_version, (extract(epoch FROM clock_timestamp()) * 1e6)::bigint
       )
       FROM (SELECT user_id, count(*) AS change_count FROM changed GROUP BY 1) totals
       WHERE users.id = totals.user_id
       RETURNING totals.user_id, sync_version
     )
     INSERT INTO sync_changes (user_id, kind, record_id, version)
     SELECT user_id, kind, record_id,
       sync_version + 1 - row_number() OVER (PARTITION BY user_id)
     FROM changed JOIN advanced USING (user_id)
     ON CONFLICT (user_id, kind, record_id) DO UPDATE SET version = excluded.version`,
    [
      userIds,
      records.map(record => record.kind),
      records.map(record => record.id),
    ],
  );
};

/** Call in the transaction that creates, edits or deletes the record. */
export const recordChange = (
  manager: EntityManager,
  userId: string,
  kind: string,
  id: string,
): Promise<void> => recordChanges(manager, [{userId, kind, id}]);

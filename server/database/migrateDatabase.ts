import {runMigrations as migrateJobQueue} from 'graphile-worker';
import {Client} from 'pg';
import type {DataSource} from 'typeorm';
import {jobQueueLogger} from '../jobs/jobQueueLogger';

/** Processes that start together take turns under an advisory lock; the later ones find nothing to do. */
export const migrateDatabase = async (
  dataSource: DataSource,
  connectionString: string,
): Promise<void> => {
  const lockHolder = new Client({connectionString});
  await lockHolder.connect();
  try {
    await lockHolder.query(
      "SELECT pg_advisory_lock(hashtext('tailspan migrations'))",
    );
    await migrateJobQueue({connectionString, logger: jobQueueLogger});
    await dataSource.runMigrations({transaction: 'all'});
  } finally {
    await lockHolder.end();
  }
};

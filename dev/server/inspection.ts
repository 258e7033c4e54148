import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {queryDatabase, runWithConnection} from './database';
import type {DevServices} from './devServices';
import {waitUntil} from './waitUntil';

/** Returns the path of every file below the directory. */
export const listFiles = async (directory: string): Promise<string[]> => {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
};

/** Resolves once no job is running or due. */
export const waitForJobs = async (
  {databaseUrl}: Pick<DevServices, 'databaseUrl'>,
  timeoutMs?: number,
): Promise<void> => {
  await runWithConnection(databaseUrl, client =>
    waitUntil(async () => {
      const {rowCount} = await client.query(
        'SELECT 1 FROM graphile_worker.jobs WHERE run_at <= now() LIMIT 1',
      );
      return rowCount === 0;
    }, timeoutMs),
  );
};

/** Makes every delayed job due now, as if its delay had passed, and waits for the jobs. */
export const runDelayedJobs = async (
  services: Pick<DevServices, 'databaseUrl'>,
): Promise<void> => {
  await queryDatabase(
    services.databaseUrl,
    `SELECT 1 FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now()
     )`,
  );
  await waitForJobs(services);
};

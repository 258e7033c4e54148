import {setTimeout as sleep} from 'node:timers/promises';
import {Logger} from '@nestjs/common';
import {Pool} from 'pg';
import {CONNECT_TIMEOUT_MS} from '../database/dataSource';
import {describeError} from '../logging/describeError';

// One connection listens for each worker pool, and two fetch and complete jobs.
const CONNECTION_COUNT = 4;
const DRAIN_POLL_INTERVAL_MS = 10;

const logger = new Logger('JobConnectionPool');

const logLostConnection = (error: Error): void =>
  logger.warn({msg: 'Connection lost', error: describeError(error)});

export const createJobConnectionPool = (connectionString: string): Pool =>
  new Pool({
    connectionString,
    max: CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'tailspan-jobs',
  })
    .on('error', logLostConnection)
    .on('connect', client => client.on('error', logLostConnection));

/**
 * graphile-worker stops without awaiting the query that records a job's
 * outcome, and Pool.end() abandons a query that is waiting for a connection.
 */
export const closeJobConnectionPool = async (pool: Pool): Promise<void> => {
  do {
    await sleep(DRAIN_POLL_INTERVAL_MS);
  } while (pool.waitingCount > 0);
  await pool.end();
};

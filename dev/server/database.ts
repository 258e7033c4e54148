import {randomBytes} from 'node:crypto';
import {Client, escapeIdentifier} from 'pg';
import {getErrorCode} from '../../server/logging/getErrorCode';
import {addDefaultDatabaseUser} from '../../server/settings/settings';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/tailspan';
const UNKNOWN_DATABASE = '3D000';

/** Its message is one line that says what to do. */
class DatabaseUnavailableError extends Error {
  constructor(databaseUrl: string, cause: Error) {
    const {host, username} = new URL(databaseUrl);
    super(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${cause.message || getErrorCode(cause)}): ` +
        'start it, or set DATABASE_URL=postgres://user:password@host:5432/tailspan',
    );
  }
}

export const getDevDatabaseUrl = (): string =>
  addDefaultDatabaseUser(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);

const getDatabaseName = (databaseUrl: string): string =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const replaceDatabaseName = (databaseUrl: string, name: string): string => {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
};

export const runWithConnection = async <TResult>(
  databaseUrl: string,
  operation: (client: Client) => Promise<TResult>,
): Promise<TResult> => {
  const client = new Client({connectionString: databaseUrl});
  await client.connect().catch(error => {
    throw getErrorCode(error) === UNKNOWN_DATABASE
      ? error
      : new DatabaseUnavailableError(databaseUrl, error);
  });
  return operation(client).finally(() => client.end());
};

export const queryDatabase = <TRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<TRow[]> =>
  runWithConnection(
    databaseUrl,
    async client => (await client.query(sql, parameters)).rows,
  );

const createDatabase = async (databaseUrl: string): Promise<void> => {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} TEMPLATE template0 ENCODING 'UTF8'`,
  );
};

export const createDatabaseIfMissing = async (
  databaseUrl: string,
): Promise<void> => {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
};

/** Creates an empty database on the server of DATABASE_URL and returns its URL. */
export const createTemporaryDatabase = async (): Promise<string> => {
  const name = `tailspan_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(databaseUrl);
  return databaseUrl;
};

export const dropDatabase = async (databaseUrl: string): Promise<void> => {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
};

/** Ends every other connection to this one database. */
export const terminateConnections = async (
  databaseUrl: string,
): Promise<void> => {
  await queryDatabase(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
};

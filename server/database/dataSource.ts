import path from 'node:path';
import type {ClientBase} from 'pg';
import {DataSource, DefaultNamingStrategy} from 'typeorm';

export const CONNECT_TIMEOUT_MS = 10_000;

// '.ts' when run from source and '.js' when built.
const MODULE_EXTENSION = path.extname(__filename);
const SERVER_DIRECTORY = path.dirname(__dirname);

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  columnName(propertyName: string, customName: string | undefined): string {
    return (
      customName ??
      propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)
    );
  }
}

/**
 * A connection has no error listener between leaving the pool and reaching
 * TypeORM, so losing it then would end the process. Its query still rejects.
 */
const ignoreErrorEvents = (client: ClientBase): void => {
  client.on('error', () => {});
};

export const createDataSource = (url: string, poolSize: number): DataSource =>
  new DataSource({
    type: 'postgres',
    url,
    poolSize,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    applicationName: 'tailspan',
    installExtensions: false,
    extra: {keepAlive: true, onConnect: ignoreErrorEvents},
    namingStrategy: new SnakeCaseNamingStrategy(),
    entities: [path.join(SERVER_DIRECTORY, `**/*.entity${MODULE_EXTENSION}`)],
    migrations: [
      path.join(SERVER_DIRECTORY, `migrations/[0-9]*${MODULE_EXTENSION}`),
    ],
  });

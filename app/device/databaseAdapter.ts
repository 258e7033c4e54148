import type {AppSchema, DatabaseAdapter} from '@nozbe/watermelondb';
import type {SchemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

export interface DatabaseAdapterOptions {
  /** Used as a file name: letters, digits, `-` and `_` only. */
  databaseName: string;
  schema: AppSchema;
  migrations: SchemaMigrations;
  /** Called when the database cannot be opened or migrated. */
  onSetUpError?: (error: Error) => void;
}

export type CreateDatabaseAdapter = (
  options: DatabaseAdapterOptions,
) => DatabaseAdapter;

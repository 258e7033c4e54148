import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type {CreateDatabaseAdapter} from '../databaseAdapter';

export const createNativeDatabaseAdapter: CreateDatabaseAdapter = ({
  databaseName,
  ...options
}) =>
  // WatermelonDB's JSI mode is not reliable on React Native's New Architecture.
  new SQLiteAdapter({...options, dbName: databaseName, jsi: false});

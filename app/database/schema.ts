import {appSchema} from '@nozbe/watermelondb';
import {schemaMigrations} from '@nozbe/watermelondb/Schema/migrations';
import type {TableDefinition} from './tableDefinition';
import {catchSummaryTable, catchTable} from './tables/catches';
import {contestTables} from './tables/contests';
import {outboxTable} from './tables/outbox';
import {ownAccountTable} from './tables/ownAccount';
import {productTable} from './tables/products';
import {scienceTables} from './tables/science';
import {speciesTable} from './tables/species';
import {tripTables} from './tables/trips';

export const tables: TableDefinition[] = [
  catchTable,
  catchSummaryTable,
  outboxTable,
  ownAccountTable,
  productTable,
  speciesTable,
  ...tripTables,
  ...contestTables,
  ...scienceTables,
];

/** Append only: WatermelonDB erases a database that it has no migration path for. */
export const migrations = schemaMigrations({migrations: []});

export const schema = appSchema({
  // Derived, so that the version cannot be raised without a migration.
  version: migrations.maxVersion,
  tables: tables.map(table => table.schema),
});

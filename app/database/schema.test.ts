import {appSchema, Database, tableSchema} from '@nozbe/watermelondb';
import {
  addColumns,
  schemaMigrations,
} from '@nozbe/watermelondb/Schema/migrations';
import {createMemoryDatabases} from '../../dev/headless-phone/memoryDatabases';
import {createPhoneStorage} from '../../dev/headless-phone/phoneStorage';
import {seedCatches} from '../../dev/headless-phone/seedCatches';
import {uploadCatchOperation} from '../sync/catches/uploadCatch';
import {enqueueItem, fetchOutboxItems} from '../sync/outbox';
import {findCatch} from './catches/catchStore';
import {migrations, schema, tables} from './schema';
import {writeBatch} from './writeBatch';

const ALL_VERSIONS = Array.from(
  {length: schema.version},
  (_, index) => index + 1,
);

/** Returns the current schema without what the migrations after `version` add. */
const getSchemaAtVersion = (version: number) => {
  const laterSteps: any[] = migrations.sortedMigrations
    .filter(({toVersion}) => toVersion > version)
    .flatMap(({steps}) => steps);
  const isAddedLater = (table: string, column: string) =>
    laterSteps.some(
      step =>
        step.table === table && step.columns.some(({name}) => name === column),
    );
  const earlierTables = Object.values(schema.tables)
    .filter(({name}) => !laterSteps.some(step => step.schema?.name === name))
    .map(({name, columnArray}) =>
      tableSchema({
        name,
        columns: columnArray.filter(column => !isAddedLater(name, column.name)),
      }),
    );
  return appSchema({version, tables: earlierTables});
};

// If this fails, add a migration. Updating the snapshot would break installed apps.
test('every difference from schema version 1 has a migration', () => {
  const columnsByTable = Object.values(getSchemaAtVersion(1).tables).map(
    ({name, columnArray}) => [
      name,
      columnArray.map(column => `${column.name}: ${column.type}`),
    ],
  );
  expect(Object.fromEntries(columnsByTable)).toMatchSnapshot();
});

test.each(ALL_VERSIONS)(
  'a pending catch of version %i survives every migration and one more',
  async version => {
    const storage = createPhoneStorage();
    const {createDatabaseAdapter, saveDatabases} =
      createMemoryDatabases(storage);
    const allMigrations = [
      ...migrations.sortedMigrations,
      {
        toVersion: schema.version + 1,
        steps: [
          addColumns({
            table: 'catches',
            columns: [{name: 'next_column', type: 'string'}],
          }),
        ],
      },
    ];
    const openAtVersion = (openedVersion: number) =>
      new Database({
        modelClasses: tables
          .filter(
            table =>
              table.schema.name in getSchemaAtVersion(openedVersion).tables,
          )
          .map(({modelClass}) => modelClass),
        adapter: createDatabaseAdapter({
          databaseName: 'test',
          schema: getSchemaAtVersion(openedVersion),
          migrations: schemaMigrations({
            migrations: allMigrations.filter(
              ({toVersion}) => toVersion <= openedVersion,
            ),
          }),
        }),
      });
    const oldDatabase = openAtVersion(version);
    await seedCatches(oldDatabase, [{id: 'unsent', status: 'pending'}]);
    await writeBatch(oldDatabase, batch =>
      enqueueItem(batch, uploadCatchOperation, 'unsent'),
    );
    await saveDatabases();

    const database = openAtVersion(schema.version + 1);

    expect(await findCatch(database, 'unsent')).toMatchObject({
      status: 'pending',
    });
    expect(await fetchOutboxItems(database)).toHaveLength(1);
  },
);

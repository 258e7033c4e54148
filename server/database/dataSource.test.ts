import 'reflect-metadata';
import {createTemporaryDatabase, dropDatabase} from '../../dev/server/database';
import {createDataSource} from './dataSource';

let databaseUrl: string;
let dataSource: any;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  dataSource = await createDataSource(databaseUrl, 1).initialize();
});

afterAll(async () => {
  await dataSource.destroy();
  await dropDatabase(databaseUrl);
});

test('a connection lost just as it leaves the pool throws no uncaught error', async () => {
  const [connection, release] =
    await dataSource.driver.obtainMasterConnection();
  try {
    expect(() =>
      connection.emit('error', new Error('Terminated')),
    ).not.toThrow();
  } finally {
    release();
  }
});

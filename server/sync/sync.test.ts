import {randomUUID} from 'node:crypto';
import {SYNC_PAGE_SIZE} from '@tailspan/core/sync/sync';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';
import {waitUntil} from '../../dev/server/waitUntil';
import seedSpecies from '../species/species.json';
import {recordChange, recordChanges} from './changeLog';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});

afterAll(() => server.stop());

/** Follows the feed as a phone does. */
class Replica {
  records = new Map<string, any>();
  cursor = '';

  constructor(readonly angler: TestAngler) {}

  async pullChanges(): Promise<any[]> {
    const {data} = await this.angler.api.get('/sync', {
      params: {cursor: this.cursor},
    });
    for (const {id, record, deleted} of data.changes) {
      this.records.set(id, deleted ? 'deleted' : record);
    }
    this.cursor = data.cursor;
    return [...data.changes, ...(data.hasMore ? await this.pullChanges() : [])];
  }
}

const createSyncedReplica = async () => {
  const replica = new Replica(await signInAngler(server));
  await replica.pullChanges();
  return replica;
};

test('a new phone gets the account, its products and its catches', async () => {
  const angler = await signInAngler(server);
  await angler.uploadCatch();
  const changes = await new Replica(angler).pullChanges();
  expect(changes.map(change => change.kind)).toEqual([
    'account',
    'product',
    'catch',
  ]);
});

test('another angler’s writes add nothing to the feed', async () => {
  const replica = await createSyncedReplica();
  await (await signInAngler(server)).uploadCatch();
  expect(await replica.pullChanges()).toEqual([]);
});

test('a deletion is an explicit change', async () => {
  const replica = await createSyncedReplica();
  const {id} = await replica.angler.uploadCatch();
  await replica.pullChanges();
  await replica.angler.api.delete(`/catches/${id}`);
  expect(await replica.pullChanges()).toEqual([
    {kind: 'catch', id, deleted: true},
  ]);
});

test('pages deliver each change of one large transaction once', async () => {
  const replica = await createSyncedReplica();
  const ids = Array.from({length: 2 * SYNC_PAGE_SIZE + 1}, () => randomUUID());
  await recordChanges(
    server.dataSource.manager,
    ids.map(id => ({userId: replica.angler.id, kind: 'catch', id})),
  );
  const changes = await replica.pullChanges();
  expect(changes.map(change => change.id).sort()).toEqual(ids.sort());
});

test('the cursor does not pass a change that commits late', async () => {
  const replica = await createSyncedReplica();
  const [slowId, fastId] = [randomUUID(), randomUUID()];
  let fastWrite;
  await server.dataSource.transaction(async manager => {
    await recordChange(manager, replica.angler.id, 'catch', slowId);
    fastWrite = recordChange(
      server.dataSource.manager,
      replica.angler.id,
      'catch',
      fastId,
    );
    await waitUntil(async () => {
      const blockedSessions = await server.dataSource.query(
        "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return blockedSessions.length;
    });
    await replica.pullChanges();
  });
  await fastWrite;
  expect((await replica.pullChanges()).map(change => change.id)).toEqual([
    slowId,
    fastId,
  ]);
});

test('a phone that syncs during concurrent writes ends with the server’s state', async () => {
  const replica = await createSyncedReplica();
  const {angler} = replica;
  const expectedStates = new Map<string, string>();
  const writes = Promise.all(
    Array.from({length: 24}, async (_, index) => {
      const {id} = await angler.uploadCatch();
      await angler.api.patch(`/catches/${id}`, {notes: `Note ${index}`});
      if (index % 3 === 0) {
        await angler.api.delete(`/catches/${id}`);
      }
      expectedStates.set(id, index % 3 === 0 ? 'deleted' : `Note ${index}`);
    }),
  );
  const reads = waitUntil(
    async () => (await replica.pullChanges()) && expectedStates.size === 24,
  );
  await Promise.all([writes, reads]);
  await replica.pullChanges();
  for (const [id, expectedState] of expectedStates) {
    const record = replica.records.get(id);
    expect(record.notes ?? record).toBe(expectedState);
  }
});

test('a cursor from before a restore from backup still gets new changes', async () => {
  const replica = await createSyncedReplica();
  await server.dataSource.query(
    'DELETE FROM sync_changes; UPDATE users SET sync_version = 0',
  );
  const {id} = await replica.angler.registerProduct();
  expect(await replica.pullChanges()).toMatchObject([{kind: 'product', id}]);
});

describe('the species table', () => {
  test('is seeded by the migration, under the feed’s version', async () => {
    const {api} = await signInAngler(server);
    const {version, species} = (await api.get('/species')).data;
    expect(species).toEqual(expect.arrayContaining(seedSpecies));
    expect((await api.get('/sync')).data.speciesVersion).toBe(version);
  });

  test('gets a new version when it changes', async () => {
    const {api} = await signInAngler(server);
    const {version} = (await api.get('/species')).data;
    await server.dataSource.query("DELETE FROM species WHERE code = 'asp'");
    expect((await api.get('/sync')).data.speciesVersion).not.toBe(version);
  });
});

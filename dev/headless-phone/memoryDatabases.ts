import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import type {CreateDatabaseAdapter} from '../../app/device/databaseAdapter';
import type {PhoneStorage} from './phoneStorage';

logger.silence();

/** LokiJS databases that load from `storage`, and refuse writes when it has no free bytes. */
export const createMemoryDatabases = (storage: PhoneStorage) => {
  const adapters: LokiJSAdapter[] = [];

  const persistence = {
    loadDatabase: (name: string, callback: (text: string | null) => void) =>
      callback(storage.databases.get(name) ?? null),
    saveDatabase: (name: string, text: string, callback: () => void) => {
      storage.databases.set(name, text);
      callback();
    },
    deleteDatabase: (name: string, callback: () => void) => {
      storage.databases.delete(name);
      callback();
    },
  };
  const extraLokiOptions = {autosave: false, adapter: persistence};

  class MemoryAdapter extends LokiJSAdapter {
    batch(...[operations, callback]: Parameters<LokiJSAdapter['batch']>) {
      if (storage.freeBytes === 0) {
        callback({error: new Error('database or disk is full')});
      } else {
        super.batch(operations, callback);
      }
    }
  }

  const createDatabaseAdapter: CreateDatabaseAdapter = ({
    databaseName,
    ...options
  }) => {
    const adapter = new MemoryAdapter({
      ...options,
      dbName: databaseName,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions,
    });
    adapters.push(adapter);
    return adapter;
  };

  /** Writes every committed change to `storage`. */
  const saveDatabases = () =>
    Promise.all(
      adapters.map(
        adapter =>
          new Promise(resolve =>
            adapter.unsafeExecute({loki: loki => loki.saveDatabase()}, resolve),
          ),
      ),
    );

  return {createDatabaseAdapter, saveDatabases};
};

import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type {CreateDatabaseAdapter} from '../../../app/device/databaseAdapter';

// LokiJS persists on a timer, so a reload loses the writes of the last interval.
const AUTOSAVE_INTERVAL_MS = 100;

const adapters = new Map<string, LokiJSAdapter>();

export const createBrowserDatabaseAdapter: CreateDatabaseAdapter = ({
  databaseName,
  ...options
}) => {
  const adapter = new LokiJSAdapter({
    ...options,
    dbName: databaseName,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: {autosaveInterval: AUTOSAVE_INTERVAL_MS},
  });
  adapters.set(databaseName, adapter);
  return adapter;
};

const saveDatabase = (adapter: LokiJSAdapter) =>
  new Promise(resolve =>
    adapter.unsafeExecute({loki: loki => loki.saveDatabase(resolve)}, () => {}),
  );

/** Writes every open database to IndexedDB without waiting for the timer. */
export const saveDatabases = async () => {
  await Promise.all([...adapters.values()].map(saveDatabase));
};

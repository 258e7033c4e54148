import type {Database} from '@nozbe/watermelondb';
import {type ApiCredentials, createApiClient} from '../api/apiClient';
import {createTransferClient} from '../api/transferClient';
import type {Clock} from '../sync/clock';
import {startSyncEngine} from '../sync/syncEngine';
import {syncFeatures} from '../sync/syncFeatures';
import type {
  AccountContext,
  AccountResources,
  DataServices,
} from './accountContext';
import type {StoredSession} from './sessionStorage';

export interface OpenAccount {
  context: AccountContext;
  sessionToken: string;
  /** Aborts every request, and resolves when the sync engine has stopped writing. */
  close(): Promise<void>;
}

interface OpenAccountOptions extends StoredSession {
  database: Database;
  device: DataServices;
  clock: Clock;
  onUnauthorized: () => void;
}

/** Connects an account's database to the API and starts its sync engine. */
export const openAccount = async ({
  accountId,
  sessionToken,
  database,
  device,
  clock,
  onUnauthorized,
}: OpenAccountOptions): Promise<OpenAccount> => {
  const controller = new AbortController();
  const credentials: ApiCredentials = {
    sessionToken,
    signal: controller.signal,
    onUnauthorized: () => {
      controller.abort();
      onUnauthorized();
    },
  };
  const resources: AccountResources = {
    accountId,
    database,
    directory: `accounts/${accountId}`,
    client: createApiClient(device.apiUrl, credentials),
    transferClient: createTransferClient(device, clock, credentials),
    device,
    clock,
    features: syncFeatures,
    closeSignal: controller.signal,
  };
  const sync = await startSyncEngine(resources);
  return {
    context: {...resources, sync},
    sessionToken,
    close: () => {
      controller.abort();
      return sync.waitUntilIdle();
    },
  };
};

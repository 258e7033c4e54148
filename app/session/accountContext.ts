import type {Database} from '@nozbe/watermelondb';
import type {AxiosInstance} from 'axios';
import type {TransferClient} from '../api/transferClient';
import type {DeviceServices} from '../device/deviceServices';
import type {Clock} from '../sync/clock';
import type {SyncEngine} from '../sync/syncEngine';
import type {SyncFeature} from '../sync/syncFeature';

/** The device services that the data layer uses; none of them renders. */
export type DataServices = Pick<
  DeviceServices,
  | 'apiUrl'
  | 'appState'
  | 'connectivity'
  | 'createDatabaseAdapter'
  | 'files'
  | 'keychain'
  | 'keyValueStorage'
  | 'resizer'
  | 'transfers'
>;

/** What an action or an outbox operation needs of the signed-in account. */
export interface AccountResources {
  accountId: string;
  database: Database;
  /** The directory in `device.files` that holds every file of this account. */
  directory: string;
  client: AxiosInstance;
  transferClient: TransferClient;
  device: DataServices;
  clock: Clock;
  features: SyncFeature[];
  /** Aborts when the session ends. */
  closeSignal: AbortSignal;
}

export interface AccountContext extends AccountResources {
  sync: SyncEngine;
}

import {Subject} from 'rxjs';
import {fetchCatchSummaries} from '../../app/database/catches/catchQueries';
import {findCatch} from '../../app/database/catches/catchStore';
import type {AccountContext} from '../../app/session/accountContext';
import {createSession, type Session} from '../../app/session/session';
import {type Capture, captureCatch} from '../../app/sync/catches/captureCatch';
import {fetchProducts} from '../../app/database/tables/products';
import {type FaultProxy, startFaultProxy} from './faultProxy';
import {ManualClock} from './manualClock';
import {createMemoryDatabases} from './memoryDatabases';
import {
  createMemoryFiles,
  createMemoryKeychain,
  createMemoryKeyValueStorage,
  createMemoryResizer,
  createMemoryTransfers,
  createTemporaryUri,
} from './memoryServices';
import {copyPhoneStorage, createPhoneStorage} from './phoneStorage';

const createSubscribe =
  (changes: Subject<boolean>) => (listener: (value: boolean) => void) => {
    const subscription = changes.subscribe(listener);
    return () => subscription.unsubscribe();
  };

/** The app's real data layer in Node, on in-memory storage, a manual clock and a faulty network. */
export class HeadlessPhone {
  readonly clock = new ManualClock();
  storage = createPhoneStorage();
  private isForeground = true;
  private readonly foregroundChanges = new Subject<boolean>();
  private readonly connectivityChanges = new Subject<boolean>();
  private process: {session: Session; saveDatabases(): Promise<unknown>};

  constructor(readonly network: FaultProxy) {
    this.process = this.createProcess();
  }

  get session(): Session {
    return this.process.session;
  }

  get context(): AccountContext {
    const state = this.session.state.value;
    if (state.status !== 'signedIn') {
      throw new Error(`The session's status is "${state.status}"`);
    }
    return state.context;
  }

  /** Kills the app, so that nothing it still does is stored, and launches it again. */
  async restart(): Promise<void> {
    await Promise.all([
      this.process.saveDatabases(),
      this.restartWithRollback(),
    ]);
  }

  /** Restarts with the current files but the databases of the last launch, as a power cut can. */
  async restartWithRollback(): Promise<void> {
    this.storage = copyPhoneStorage(this.storage);
    await this.session.close();
    this.process = this.createProcess();
    await this.session.restore();
  }

  /** Changes the network and tells the app. Set `network.isOffline` to change it silently. */
  setOnline(isOnline: boolean): void {
    this.network.isOffline = !isOnline;
    this.connectivityChanges.next(isOnline);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.foregroundChanges.next(isForeground);
  }

  /** Captures `media` with the newest product, and resolves to the catch's id. */
  async capture(
    media: Uint8Array,
    fields: Partial<Capture> = {},
  ): Promise<string> {
    const {context} = this;
    const temporaryUri = createTemporaryUri();
    this.storage.files.set(temporaryUri, media);
    const [product] = await fetchProducts(context.database);
    return captureCatch(context, {
      temporaryUri,
      mediaType: 'photo',
      productId: product?.id ?? null,
      ...fields,
    });
  }

  findCatch(catchId: string) {
    return findCatch(this.context.database, catchId);
  }

  listCatches() {
    return fetchCatchSummaries(this.context.database);
  }

  async waitUntilIdle(): Promise<void> {
    const state = this.session.state.value;
    if (state.status === 'signedIn') {
      await state.context.sync.waitUntilIdle();
    }
  }

  /** Pulls to refresh, and waits for picture downloads too. */
  async syncNow(): Promise<void> {
    await this.context.sync.syncNow();
    await this.waitUntilIdle();
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.waitUntilIdle();
    this.clock.advance(durationMs);
    await this.waitUntilIdle();
  }

  async close(): Promise<void> {
    await this.session.close();
    await this.network.close();
  }

  private createProcess() {
    const {storage, network, clock} = this;
    const {createDatabaseAdapter, saveDatabases} =
      createMemoryDatabases(storage);
    const device = {
      apiUrl: network.url,
      appState: {
        isForeground: () => this.isForeground,
        subscribe: createSubscribe(this.foregroundChanges),
      },
      connectivity: {
        isOnline: () => !network.isOffline,
        subscribe: createSubscribe(this.connectivityChanges),
      },
      createDatabaseAdapter,
      files: createMemoryFiles(storage),
      keychain: createMemoryKeychain(storage),
      keyValueStorage: createMemoryKeyValueStorage(storage),
      resizer: createMemoryResizer(storage),
      transfers: createMemoryTransfers(storage, network.url),
    };
    return {session: createSession({device, clock}), saveDatabases};
  }
}

/** Starts a freshly installed, signed-out app that talks to the API at `apiUrl`. */
export const startHeadlessPhone = async (
  apiUrl: string,
): Promise<HeadlessPhone> => {
  const phone = new HeadlessPhone(await startFaultProxy(apiUrl));
  await phone.session.restore();
  return phone;
};

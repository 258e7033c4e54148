import {setTimeout as sleep} from 'node:timers/promises';
import type {Page} from '@tailspan/core/api/paging';
import type {Catch} from '@tailspan/core/catches/catch';
import {generateSerial} from '@tailspan/core/products/serial';
import {fetchOutboxItems} from '../../app/sync/outbox';
import {registerProduct} from '../../app/sync/products/registerProduct';
import type {Fault} from '../../dev/headless-phone/faultProxy';
import {
  type HeadlessPhone,
  startHeadlessPhone,
} from '../../dev/headless-phone/headlessPhone';
import {queryDatabase} from '../../dev/server/database';
import type {DevServices} from '../../dev/server/devServices';
import {waitForJobs} from '../../dev/server/inspection';
import {ServerProcess} from '../../dev/server/serverProcess';
import {waitUntil} from '../../dev/server/waitUntil';
import {createRandomSource, type RandomSource} from './randomSource';
import {SimulatedAngler} from './simulatedAngler';

const EMAIL = 'angler@example.com';
const WAIT_TIMEOUT_MS = 180_000;
const MAX_PAUSE_MS = 120;

const FAULT_WEIGHTS: [Fault | undefined, number][] = [
  [undefined, 70],
  ['drop_request', 10],
  ['drop_response', 12],
  [500, 4],
  [503, 4],
];

const ACTION_WEIGHTS = {
  capture: 34,
  captureWithoutMarker: 2,
  edit: 26,
  delete: 6,
  goOffline: 3,
  goOnline: 10,
  advanceTime: 10,
  foreground: 4,
  restart: 5,
};

type Action = keyof typeof ACTION_WEIGHTS;

/** Two phones of one angler, against the real server in a process of its own. */
export class Simulation {
  readonly phones: HeadlessPhone[] = [];
  readonly angler: SimulatedAngler;
  /** How often each action and fault occurred. */
  readonly eventCounts: Record<string, number> = {};
  private readonly server: ServerProcess;
  private readonly random: RandomSource;

  constructor(
    private readonly services: DevServices,
    seed: number,
    photo: Buffer,
  ) {
    this.server = new ServerProcess(services.environment);
    this.random = createRandomSource(seed);
    this.angler = new SimulatedAngler(
      createRandomSource(this.random.getInteger(2 ** 30)),
      photo,
    );
  }

  async start(): Promise<void> {
    await this.server.start();
    while (this.phones.length < 2) {
      const phone = await startHeadlessPhone(this.services.url);
      this.phones.push(phone);
      await this.signIn(phone);
      await registerProduct(phone.context, generateSerial('ball40'));
      const random = createRandomSource(this.random.getInteger(2 ** 30));
      phone.network.chooseFault = route => {
        const fault = route.includes('/auth/')
          ? undefined
          : random.pickWeighted(FAULT_WEIGHTS);
        this.countEvent(fault ?? 'delivered');
        return fault;
      };
    }
  }

  /** Each action starts while the syncs of earlier ones may still be running. */
  async performActionsUntil(catchCount: number): Promise<void> {
    const weights = Object.entries(ACTION_WEIGHTS) as [Action, number][];
    while (this.angler.expectedCatches.size < catchCount) {
      const action = this.random.pickWeighted(weights);
      const phoneIndex = this.random.getInteger(2);
      const phone = this.phones[phoneIndex];
      this.countEvent(action);
      this.phones.forEach(({clock}) => clock.advance(500));
      await this.performAction(action, phone, phoneIndex);
      await Promise.race([
        phone.waitUntilIdle(),
        sleep(this.random.getInteger(MAX_PAUSE_MS)),
      ]);
    }
  }

  /** Adds one catch, and sends SIGKILL while it is measuring and a job is running. */
  async killServerWhileMeasuring(): Promise<void> {
    const [phone] = this.phones;
    const catchId = await this.angler.captureCatch(phone, {delayMs: 4000});
    await waitUntil(async () => {
      if (!phone.context.sync.status.value.isSyncing) {
        phone.setOnline(true);
      }
      const rows = await this.runQuery(
        `SELECT 1 FROM catches, graphile_worker.jobs
         WHERE catches.id = $1 AND status = 'measuring' AND locked_at IS NOT NULL`,
        [catchId],
      );
      return rows.length > 0;
    }, WAIT_TIMEOUT_MS);
    await this.server.kill();
    this.countEvent('serverKill');
  }

  restartServer(): Promise<void> {
    return this.server.start();
  }

  /** Adds one catch on each phone, whose upload receives a real 401; then signs in again. */
  async revokeSessions(): Promise<void> {
    for (const phone of this.phones) {
      phone.setOnline(false);
      await this.angler.captureCatch(phone);
    }
    await this.runQuery('DELETE FROM sessions');
    for (const phone of this.phones) {
      await waitUntil(() => {
        phone.setOnline(true);
        return phone.session.state.value.status === 'signedOut';
      });
      await this.signIn(phone);
      this.countEvent(401);
    }
  }

  /** Ends the faults, and lets only the phones' own timers drain their outboxes. */
  async drainOutboxes(): Promise<void> {
    for (const phone of this.phones) {
      phone.network.chooseFault = undefined;
      phone.network.isOffline = false;
      await waitUntil(async () => {
        await phone.advanceTime(3_600_000);
        return (await fetchOutboxItems(phone.context.database)).length === 0;
      }, WAIT_TIMEOUT_MS);
    }
    await waitForJobs(this.services, WAIT_TIMEOUT_MS);
    await Promise.all(this.phones.map(phone => phone.syncNow()));
  }

  async listServerCatches(): Promise<Catch[]> {
    const catches: Catch[] = [];
    let cursor: string | null = null;
    do {
      const {data} = await this.phones[0].context.client.get<Page<Catch>>(
        '/catches',
        {params: {cursor}},
      );
      catches.push(...data.items);
      cursor = data.nextCursor;
    } while (cursor !== null);
    return catches;
  }

  async stop(): Promise<void> {
    await Promise.all(this.phones.map(phone => phone.close()));
    await this.server.stop();
  }

  private performAction(
    action: Action,
    phone: HeadlessPhone,
    phoneIndex: number,
  ) {
    const actions: Record<Action, () => unknown> = {
      capture: () => this.angler.captureCatch(phone),
      captureWithoutMarker: () =>
        this.angler.captureCatch(phone, {failReason: 'marker_not_found'}),
      edit: () => this.angler.editCatch(phone, phoneIndex),
      delete: () => this.angler.deleteCatch(phone),
      goOffline: () => phone.setOnline(false),
      goOnline: () => phone.setOnline(true),
      // Also triggers the timeout of any transfer that is in flight.
      advanceTime: () =>
        this.phones.forEach(({clock}) => clock.advance(120_000)),
      foreground: () => phone.setForeground(true),
      restart: () => phone.restart(),
    };
    return actions[action]();
  }

  private async signIn({session}: HeadlessPhone): Promise<void> {
    await this.runQuery('TRUNCATE rate_limits');
    await session.requestEmailLink(EMAIL);
    await session.verifyEmailLink(this.services.inbox.getLatestToken(EMAIL));
  }

  private runQuery(sql: string, parameters?: unknown[]) {
    return queryDatabase(this.services.databaseUrl, sql, parameters);
  }

  private countEvent(name: string | number): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }
}

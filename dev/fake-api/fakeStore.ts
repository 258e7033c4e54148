import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import type {Account} from '@tailspan/core/accounts/account';
import type {SignInResult} from '@tailspan/core/auth/auth';
import type {Catch} from '@tailspan/core/catches/catch';
import type {Product} from '@tailspan/core/products/product';
import type {Species} from '@tailspan/core/species/species';
import type {UnitSystem} from '@tailspan/core/units/unitSystem';
import type {Request, Router} from 'express';
import {FakeApiError} from './fakeApiError';
import {FAKE_SPECIES} from './fakeSpecies';
import {
  DEFAULT_SWITCHES,
  type FakeMessage,
  type FakeSwitches,
} from './switches';

export type RegisterRoutes = (router: Router, store: FakeStore) => void;

/** A record that its owner's phones sync. A null `record` marks a deletion. */
export interface SyncedRow<TRecord = unknown> {
  accountId: string;
  kind: string;
  id: string;
  record: TRecord | null;
  version: number;
}

interface FakeEvents {
  catchSpeciesEdited: [accountId: string, editedCatch: Catch];
  catchDeleted: [accountId: string, catchId: string];
  accountDeleted: [accountId: string];
  switchesChanged: [];
  messageSent: [message: FakeMessage];
}

/** The state that routes share. A feature keeps its other state in its own routes. */
export class FakeStore {
  readonly switches = {...DEFAULT_SWITCHES};
  readonly events = new EventEmitter<FakeEvents>();
  readonly messages: FakeMessage[] = [];
  readonly accounts = new Map<string, Account>();
  readonly accountIdsBySessionToken = new Map<string, string>();
  /** By `accountId/productId`. A removed product stays, because it still measures late uploads. */
  readonly registeredProducts = new Map<string, Product>();
  species: Species[] = FAKE_SPECIES;
  speciesVersion = '1';
  /** In the order of their last change. */
  private readonly rows = new Map<string, SyncedRow>();
  private lastVersion = 0;

  constructor(readonly appLinkPrefix: string) {}

  setSwitches(switches: Partial<FakeSwitches>): void {
    Object.assign(this.switches, switches);
    this.events.emit('switchesChanged');
  }

  /** Stores a record, or with null deletes it, and adds the change to the owner's feed. */
  putRecord(
    accountId: string,
    kind: string,
    id: string,
    record: unknown,
  ): void {
    const key = `${accountId}/${kind}/${id}`;
    this.lastVersion += 1;
    this.rows.delete(key);
    this.rows.set(key, {
      accountId,
      kind,
      id,
      record,
      version: this.lastVersion,
    });
  }

  /** Returns null for a deleted record, and undefined for an unknown one. */
  findRecord<TRecord>(accountId: string, kind: string, id: string) {
    const row = this.rows.get(`${accountId}/${kind}/${id}`);
    return row?.record as TRecord | null | undefined;
  }

  listRows(accountId: string): SyncedRow[] {
    return [...this.rows.values()].filter(row => row.accountId === accountId);
  }

  listRecords<TRecord>(accountId: string, kind: string): TRecord[] {
    return this.listRows(accountId)
      .filter(row => row.kind === kind && row.record !== null)
      .map(row => row.record as TRecord);
  }

  /** Throws 409 if another account has a record with this id. */
  assertIdAvailable(accountId: string, kind: string, id: string): void {
    for (const otherId of this.accounts.keys()) {
      if (otherId !== accountId && this.findRecord(otherId, kind, id)) {
        throw new FakeApiError(409, 'id_conflict');
      }
    }
  }

  findSpecies(code: string): Species | undefined {
    return this.species.find(species => species.code === code);
  }

  putAccount(account: Account): Account {
    this.accounts.set(account.id, account);
    this.putRecord(account.id, 'account', account.id, account);
    return account;
  }

  createAccount(email: string, units: UnitSystem = 'metric'): Account {
    return this.putAccount({
      id: randomUUID(),
      displayName: null,
      emails: [email],
      phone: null,
      units,
      createdAt: new Date().toISOString(),
    });
  }

  /** Finds the owner of an email or phone number. */
  findAccountByMethod(method: string): Account | undefined {
    return [...this.accounts.values()].find(
      ({emails, phone}) => emails.includes(method) || phone === method,
    );
  }

  deleteAccount(accountId: string): void {
    this.events.emit('accountDeleted', accountId);
    for (const {id} of this.listRecords<Catch>(accountId, 'catch')) {
      this.events.emit('catchDeleted', accountId, id);
    }
    for (const {kind, id} of this.listRows(accountId)) {
      this.rows.delete(`${accountId}/${kind}/${id}`);
    }
    this.accounts.delete(accountId);
  }

  createSession(account: Account, isNewAccount = false): SignInResult {
    const sessionToken = randomUUID();
    this.accountIdsBySessionToken.set(sessionToken, account.id);
    return {sessionToken, account, isNewAccount};
  }

  /** Returns the caller's account, or throws 401. */
  authenticate(request: Pick<Request, 'headers'>): Account {
    const accountId = this.accountIdsBySessionToken.get(
      getSessionToken(request),
    );
    const account = this.accounts.get(accountId ?? '');
    if (!account) {
      throw new FakeApiError(401, 'unauthenticated');
    }
    return account;
  }

  sendMessage(to: string, text: string, link: string | null = null): void {
    this.messages.unshift({id: randomUUID(), to, text, link});
    this.events.emit('messageSent', this.messages[0]);
  }
}

export const getSessionToken = ({headers}: Pick<Request, 'headers'>): string =>
  headers.authorization?.replace('Bearer ', '') ?? '';

import type {Database} from '@nozbe/watermelondb';
import type {SignInResult} from '@tailspan/core/auth/auth';
import type {UnitSystem} from '@tailspan/core/units/unitSystem';
import type {AxiosInstance} from 'axios';
import pLimit from 'p-limit';
import {BehaviorSubject} from 'rxjs';
import {createApiClient} from '../api/apiClient';
import {openDatabase} from '../database/openDatabase';
import {writeBatch} from '../database/writeBatch';
import {putServerAccount} from '../sync/accounts/editAccount';
import type {Clock} from '../sync/clock';
import type {AccountContext, DataServices} from './accountContext';
import {type OpenAccount, openAccount} from './openAccount';
import {createSessionRevoker} from './sessionRevoker';
import {
  deleteStoredSession,
  readStoredSession,
  type StoredSession,
  writeStoredSession,
} from './sessionStorage';

export type SessionState =
  | {status: 'loading'}
  /** The keychain or the database could not be read; `restore` tries again. */
  | {status: 'unreadable'}
  /** `isExpired` is true after a 401. The outbox resumes at that account's next sign-in. */
  | {status: 'signedOut'; isExpired: boolean}
  | {status: 'signedIn'; context: AccountContext; isNewAccount: boolean};

export interface Session {
  state: BehaviorSubject<SessionState>;
  /** Returns the signed-in account's client, or one without a token. */
  getClient(): AxiosInstance;
  /** Opens the stored session, without a connection. Never rejects. */
  restore(): Promise<void>;
  /** `locale` selects the language of the email. */
  requestEmailLink(email: string, locale?: string): Promise<void>;
  /** `units` applies only if the link creates the account. */
  verifyEmailLink(token: string, units?: UnitSystem): Promise<SignInResult>;
  signIn(result: SignInResult): Promise<void>;
  /** Works offline, and keeps the account's database and files for its next sign-in. */
  signOut(): Promise<void>;
  /** Signs out and deletes the account's database and files from this phone. */
  eraseAccount(): Promise<void>;
  /** Stops all activity and keeps the stored session. */
  close(): Promise<void>;
}

interface SessionOptions {
  device: DataServices;
  clock: Clock;
}

const SIGNED_OUT: SessionState = {status: 'signedOut', isExpired: false};

export const createSession = ({device, clock}: SessionOptions): Session => {
  const state = new BehaviorSubject<SessionState>({status: 'loading'});
  const anonymousClient = createApiClient(device.apiUrl);
  const runExclusively = pLimit(1);
  const revoker = createSessionRevoker(device);
  const unsubscribeConnectivity = device.connectivity.subscribe(
    isOnline => isOnline && revoker.startRevocations(),
  );
  // WatermelonDB cannot close a database, so each is opened once and reused.
  const databases = new Map<string, Database>();
  let account: OpenAccount | null = null;
  // Outlives an expiry: a sync can get its 401 between the server's deletion and eraseAccount.
  let lastContext: AccountContext | null = null;

  const getDatabase = async (accountId: string): Promise<Database> => {
    const database =
      databases.get(accountId) ??
      (await openDatabase(device.createDatabaseAdapter, accountId));
    databases.set(accountId, database);
    return database;
  };

  const closeAccount = async (nextState: SessionState): Promise<void> => {
    const closingAccount = account;
    account = null;
    state.next(nextState);
    await closingAccount?.close();
  };

  const expireSession = (sessionToken: string) =>
    runExclusively(async () => {
      if (account?.sessionToken === sessionToken) {
        await closeAccount({status: 'signedOut', isExpired: true});
        await deleteStoredSession(device);
      }
    });

  const enterAccount = async (stored: StoredSession, isNewAccount: boolean) => {
    account = await openAccount({
      ...stored,
      database: await getDatabase(stored.accountId),
      device,
      clock,
      onUnauthorized: () => expireSession(stored.sessionToken),
    });
    lastContext = account.context;
    state.next({status: 'signedIn', context: account.context, isNewAccount});
  };

  const leaveAccount = async (): Promise<void> => {
    await Promise.all([
      account && revoker.queueRevocation(account.sessionToken),
      closeAccount(SIGNED_OUT),
    ]);
  };

  const restoreSession = async (): Promise<void> => {
    if (
      state.value.status !== 'loading' &&
      state.value.status !== 'unreadable'
    ) {
      return;
    }
    try {
      const stored = await readStoredSession(device);
      await (stored ? enterAccount(stored, false) : closeAccount(SIGNED_OUT));
    } catch {
      state.next({status: 'unreadable'});
    }
  };

  const signIn = async (result: SignInResult): Promise<void> => {
    const {sessionToken, isNewAccount} = result;
    const stored = {accountId: result.account.id, sessionToken};
    await writeBatch(await getDatabase(stored.accountId), batch =>
      putServerAccount(batch, result.account),
    );
    await writeStoredSession(device, stored);
    if (account) {
      await leaveAccount();
    }
    await enterAccount(stored, isNewAccount);
  };

  const signOut = async (): Promise<void> => {
    await deleteStoredSession(device);
    await leaveAccount();
  };

  const eraseAccount = async ({database, directory}: AccountContext) => {
    await closeAccount(SIGNED_OUT);
    await database.write(() => database.unsafeResetDatabase());
    await device.files.deletePath(directory);
    await deleteStoredSession(device);
  };

  return {
    state,
    getClient: () => account?.context.client ?? anonymousClient,
    restore: () => {
      revoker.startRevocations();
      return runExclusively(restoreSession);
    },
    requestEmailLink: async (email, locale) => {
      await anonymousClient.post(
        '/auth/email-link',
        {email},
        {headers: {'Accept-Language': locale}},
      );
    },
    verifyEmailLink: async (token, units) => {
      const {data} = await anonymousClient.post<SignInResult>('/auth/verify', {
        token,
        units,
      });
      await runExclusively(signIn, data);
      return data;
    },
    signIn: result => runExclusively(signIn, result),
    signOut: () => runExclusively(signOut),
    eraseAccount: async () => {
      if (lastContext) {
        await runExclusively(eraseAccount, lastContext);
      }
    },
    close: () => {
      unsubscribeConnectivity();
      return runExclusively(closeAccount, {status: 'loading'});
    },
  };
};

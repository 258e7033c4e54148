import type {DataServices} from './accountContext';

const SESSION_KEY = 'session';
const HAS_SESSION_KEY = 'hasSession';

export interface StoredSession {
  accountId: string;
  sessionToken: string;
}

type Storages = Pick<DataServices, 'keychain' | 'keyValueStorage'>;

// The iOS keychain outlives an uninstall and keyValueStorage does not, so a
// session counts only together with its flag in keyValueStorage.

/** Resolves to null if there is no session, and rejects if the storage is unreadable. */
export const readStoredSession = async ({
  keychain,
  keyValueStorage,
}: Storages): Promise<StoredSession | null> => {
  if ((await keyValueStorage.getItem(HAS_SESSION_KEY)) === null) {
    await keychain.deleteSecret(SESSION_KEY);
    return null;
  }
  const secret = await keychain.getSecret(SESSION_KEY);
  return secret === null ? null : JSON.parse(secret);
};

export const writeStoredSession = async (
  {keychain, keyValueStorage}: Storages,
  storedSession: StoredSession,
): Promise<void> => {
  await keychain.setSecret(SESSION_KEY, JSON.stringify(storedSession));
  await keyValueStorage.setItem(HAS_SESSION_KEY, 'true');
};

export const deleteStoredSession = async ({
  keychain,
  keyValueStorage,
}: Storages): Promise<void> => {
  await keyValueStorage.removeItem(HAS_SESSION_KEY);
  await keychain.deleteSecret(SESSION_KEY);
};

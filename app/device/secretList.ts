import type {Keychain} from './keychain';

/** Resolves to an empty list if `key` is absent, and rejects if the keychain is unreadable. */
export const readSecretList = async (
  keychain: Keychain,
  key: string,
): Promise<string[]> => JSON.parse((await keychain.getSecret(key)) ?? '[]');

export const writeSecretList = (
  keychain: Keychain,
  key: string,
  secrets: string[],
): Promise<void> =>
  secrets.length === 0
    ? keychain.deleteSecret(key)
    : keychain.setSecret(key, JSON.stringify(secrets));

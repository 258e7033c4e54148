import type {Keychain} from '../../../app/device/keychain';

const getStorageKey = (key: string) => `preview/keychain/${key}`;

export const browserKeychain: Keychain = {
  getSecret: async key => localStorage.getItem(getStorageKey(key)),
  setSecret: async (key, secret) =>
    localStorage.setItem(getStorageKey(key), secret),
  deleteSecret: async key => localStorage.removeItem(getStorageKey(key)),
};

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../keychain';

// The library stores one item per service, so each key is its own service.
const getServiceName = (key: string) => `app.tailspan.${key}`;

export const nativeKeychain: Keychain = {
  getSecret: async key => {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },
  setSecret: async (key, secret) => {
    const result = await setGenericPassword(key, secret, {
      service: getServiceName(key),
      // Readable while a trip records on a locked phone; never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key ${key}`);
    }
  },
  deleteSecret: async key => {
    await resetGenericPassword({service: getServiceName(key)});
  },
};

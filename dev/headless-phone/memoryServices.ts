import {randomUUID} from 'node:crypto';
import {DiskFullError, type Files} from '../../app/device/files';
import type {Keychain} from '../../app/device/keychain';
import type {KeyValueStorage} from '../../app/device/keyValueStorage';
import type {Resizer} from '../../app/device/resizer';
import type {Transfers} from '../../app/device/transfers';
import type {PhoneStorage} from './phoneStorage';

const readFile = (storage: PhoneStorage, name: string): Uint8Array => {
  const bytes = storage.files.get(name);
  if (!bytes) {
    throw new Error(`File "${name}" does not exist`);
  }
  return bytes;
};

const writeFile = (storage: PhoneStorage, name: string, bytes: Uint8Array) => {
  if (bytes.length > storage.freeBytes) {
    throw new DiskFullError(`No space for "${name}"`);
  }
  storage.files.set(name, bytes);
};

export const createTemporaryUri = (): string => `file:///tmp/${randomUUID()}`;

export const createMemoryFiles = (storage: PhoneStorage): Files => {
  const listNames = (directory: string) =>
    [...storage.files.keys()].filter(name => name.startsWith(`${directory}/`));
  return {
    importFile: async (temporaryUri, name) => {
      storage.files.set(name, readFile(storage, temporaryUri));
      storage.files.delete(temporaryUri);
    },
    deleteTemporaryFile: async temporaryUri => {
      storage.files.delete(temporaryUri);
    },
    writeTextFile: async (name, text) =>
      writeFile(storage, name, Buffer.from(text)),
    getUri: name => storage.rootUri + name,
    hasFile: async name => storage.files.has(name),
    listDirectory: async directory => [
      ...new Set(
        listNames(directory).map(
          name => name.slice(directory.length + 1).split('/')[0],
        ),
      ),
    ],
    deletePath: async path =>
      [path, ...listNames(path)].forEach(name => storage.files.delete(name)),
    getFreeBytes: async () => storage.freeBytes,
  };
};

/** Copies the photo unchanged. */
export const createMemoryResizer = (storage: PhoneStorage): Resizer => ({
  resizePhoto: async sourceUri => {
    const temporaryUri = createTemporaryUri();
    const sourceName = sourceUri.replace(storage.rootUri, '');
    writeFile(storage, temporaryUri, readFile(storage, sourceName));
    return temporaryUri;
  },
});

export const createMemoryKeychain = (storage: PhoneStorage): Keychain => {
  const getSecrets = () => {
    if (storage.isKeychainLocked) {
      throw new Error('The keychain is locked');
    }
    return storage.secrets;
  };
  return {
    getSecret: async key => getSecrets().get(key) ?? null,
    setSecret: async (key, secret) => {
      getSecrets().set(key, secret);
    },
    deleteSecret: async key => {
      getSecrets().delete(key);
    },
  };
};

export const createMemoryKeyValueStorage = ({
  values,
}: PhoneStorage): KeyValueStorage => ({
  getItem: async key => values.get(key) ?? null,
  setItem: async (key, value) => {
    values.set(key, value);
  },
  removeItem: async key => {
    values.delete(key);
  },
});

/** Sends every transfer to `proxyUrl`, so that injected faults apply to signed URLs too. */
export const createMemoryTransfers = (
  storage: PhoneStorage,
  proxyUrl: string,
): Transfers => {
  const toProxyUrl = (url: string) =>
    url.replace(new URL(url).origin, proxyUrl);
  return {
    uploadFile: async ({url, headers, signal, ...upload}) => {
      const body = new FormData();
      for (const [name, value] of Object.entries(upload.fields)) {
        body.append(name, value);
      }
      const bytes = new Uint8Array(readFile(storage, upload.fileName));
      body.append(
        upload.fileFieldName,
        new Blob([bytes], {type: upload.mimeType}),
      );
      const response = await fetch(toProxyUrl(url), {
        method: 'POST',
        headers,
        signal,
        body,
      });
      return {status: response.status, body: await response.text()};
    },
    downloadFile: async ({url, headers, signal, fileName}) => {
      const response = await fetch(toProxyUrl(url), {headers, signal});
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.ok) {
        writeFile(storage, fileName, bytes);
      }
      return {status: response.status};
    },
  };
};

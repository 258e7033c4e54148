import {createStore, delMany, entries, set} from 'idb-keyval';
import {DiskFullError} from '../../../app/device/files';
import {getPreviewSettings} from '../previewSettings';

/** The simulated phone's file storage: named blobs, persisted in IndexedDB. */
export interface Disk {
  getNames(): string[];
  getBlob(name: string): Blob | undefined;
  getUri(name: string): string;
  writeBlob(name: string, blob: Blob): Promise<void>;
  deleteBlobs(names: string[]): Promise<void>;
}

const assertFreeSpace = () => {
  if (getPreviewSettings().isDiskFull) {
    throw new DiskFullError('The preview setting isDiskFull is on');
  }
};

export const createTemporaryFile = (blob: Blob): string => {
  assertFreeSpace();
  return URL.createObjectURL(blob);
};

export const readUri = async (uri: string) => (await fetch(uri)).blob();

export const openDisk = async (): Promise<Disk> => {
  const store = createStore('preview-disk', 'files');
  // IndexedDB returns handles to blobs, so this reads no file contents.
  const blobs = new Map(await entries<string, Blob>(store));
  const uris = new Map<string, string>();

  const revokeUri = (name: string) => {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  };

  return {
    getNames: () => [...blobs.keys()],
    getBlob: name => blobs.get(name),
    getUri: name => {
      const uri =
        uris.get(name) ?? URL.createObjectURL(blobs.get(name) ?? new Blob());
      uris.set(name, uri);
      return uri;
    },
    writeBlob: async (name, blob) => {
      assertFreeSpace();
      await set(name, blob, store);
      blobs.set(name, blob);
      revokeUri(name);
    },
    deleteBlobs: async names => {
      await delMany(names, store);
      for (const name of names) {
        blobs.delete(name);
        revokeUri(name);
      }
    },
  };
};

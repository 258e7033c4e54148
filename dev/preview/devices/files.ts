import type {Files} from '../../../app/device/files';
import {getPreviewSettings} from '../previewSettings';
import {saveDatabases} from './databaseAdapter';
import {readUri, type Disk} from './disk';

export const createBrowserFiles = (disk: Disk): Files => {
  const getDescendants = (directory: string) =>
    disk.getNames().filter(name => name.startsWith(`${directory}/`));

  return {
    importFile: async (temporaryUri, name) => {
      await disk.writeBlob(name, await readUri(temporaryUri));
      URL.revokeObjectURL(temporaryUri);
    },
    deleteTemporaryFile: async temporaryUri =>
      URL.revokeObjectURL(temporaryUri),
    writeTextFile: (name, text) => disk.writeBlob(name, new Blob([text])),
    getUri: disk.getUri,
    hasFile: async name => disk.getBlob(name) !== undefined,
    listDirectory: async directory => {
      const baseNames = getDescendants(directory).map(
        name => name.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(baseNames)];
    },
    deletePath: async name => {
      // LokiJS saves on a timer, so a reload could restore a row that names these files.
      await saveDatabases();
      await disk.deleteBlobs([name, ...getDescendants(name)]);
    },
    getFreeBytes: async () => {
      if (getPreviewSettings().isDiskFull) {
        return 0;
      }
      const {quota = 0, usage = 0} = await navigator.storage.estimate();
      return quota - usage;
    },
  };
};

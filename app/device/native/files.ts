import ReactNativeBlobUtil from 'react-native-blob-util';
import type {Files} from '../files';
import {getFreeBytes, rethrowWriteError} from './diskSpace';
import {convertPathToUri, convertUriToPath, getAbsolutePath} from './filePaths';

const {fs} = ReactNativeBlobUtil;

/** Android's unlink rejects a missing path. */
const deleteIfPresent = async (path: string) => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

const createParentDirectory = async (path: string) => {
  const directory = path.slice(0, path.lastIndexOf('/'));
  await fs.mkdir(directory).catch((error: {code?: string}) => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
};

const moveFile = async (sourcePath: string, destinationPath: string) => {
  await createParentDirectory(destinationPath);
  // iOS does not move a file over an existing one.
  await deleteIfPresent(destinationPath);
  await fs.mv(sourcePath, destinationPath);
};

const writeText = async (path: string, text: string) => {
  await createParentDirectory(path);
  await fs.writeFile(path, text, 'utf8');
};

export const nativeFiles: Files = {
  importFile: (temporaryUri, name) =>
    moveFile(convertUriToPath(temporaryUri), getAbsolutePath(name)).catch(
      rethrowWriteError,
    ),
  deleteTemporaryFile: temporaryUri =>
    deleteIfPresent(convertUriToPath(temporaryUri)),
  writeTextFile: (name, text) =>
    writeText(getAbsolutePath(name), text).catch(rethrowWriteError),
  getUri: name => convertPathToUri(getAbsolutePath(name)),
  hasFile: name => fs.exists(getAbsolutePath(name)),
  listDirectory: async directory => {
    const path = getAbsolutePath(directory);
    return (await fs.exists(path)) ? fs.ls(path) : [];
  },
  deletePath: name => deleteIfPresent(getAbsolutePath(name)),
  getFreeBytes,
};

import {
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {fileURLToPath, pathToFileURL} from 'node:url';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {DiskFullError} from '../files';
import {nativeFiles} from './files';

jest.mock('react-native-blob-util', () =>
  require('../../../dev/jest/fakeBlobUtil').createFakeBlobUtil(),
);

const fs = jest.mocked(ReactNativeBlobUtil.fs);
let rootDirectory: string;

const createTemporaryFile = (content: string) => {
  const path = `${rootDirectory}/${content}.tmp`;
  writeFileSync(path, content);
  return pathToFileURL(path).href;
};

const readStoredFile = (name: string) =>
  readFileSync(fileURLToPath(nativeFiles.getUri(name)), 'utf8');

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/tailspan files #`);
  fs.dirs.DocumentDir = `${rootDirectory}/documents`;
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

test('imports two files into a new directory at once', async () => {
  await Promise.all([
    nativeFiles.importFile(createTemporaryFile('bass'), 'ann/1.jpg'),
    nativeFiles.importFile(createTemporaryFile('pike'), 'ann/2.jpg'),
  ]);

  expect(await nativeFiles.listDirectory('ann')).toEqual(['1.jpg', '2.jpg']);
});

test('replaces an existing file on import', async () => {
  await nativeFiles.writeTextFile('ann/1.jpg', 'bass');

  await nativeFiles.importFile(createTemporaryFile('pike'), 'ann/1.jpg');

  expect(readStoredFile('ann/1.jpg')).toBe('pike');
});

test('finds a file after the documents directory has moved', async () => {
  await nativeFiles.writeTextFile('ann/1.jpg', 'bass');

  renameSync(fs.dirs.DocumentDir, `${rootDirectory}/moved`);
  fs.dirs.DocumentDir = `${rootDirectory}/moved`;

  expect(readStoredFile('ann/1.jpg')).toBe('bass');
});

test('lists a missing directory as empty', async () => {
  expect(await nativeFiles.listDirectory('missing')).toEqual([]);
});

test('deletes a directory with its contents', async () => {
  await nativeFiles.writeTextFile('ann/1.jpg', 'bass');

  await nativeFiles.deletePath('ann');

  expect(await nativeFiles.hasFile('ann/1.jpg')).toBe(false);
});

test('ignores the deletion of a missing path', async () => {
  await expect(nativeFiles.deletePath('missing')).resolves.toBeUndefined();
});

test('reports a failed write on a full disk as DiskFullError', async () => {
  fs.writeFile.mockRejectedValueOnce(new Error('No hay suficiente espacio'));
  fs.df.mockResolvedValueOnce({free: 1_000_000});

  await expect(nativeFiles.writeTextFile('a.gpx', '')).rejects.toThrow(
    DiskFullError,
  );
});

test('keeps the error of a failed write when the disk has space', async () => {
  const error = new Error('Permission denied');
  fs.writeFile.mockRejectedValueOnce(error);

  await expect(nativeFiles.writeTextFile('a.gpx', '')).rejects.toBe(error);
});

test("reads free space from Android's internal storage", async () => {
  fs.df.mockResolvedValueOnce({internal_free: '4096', external_free: '-1'});

  expect(await nativeFiles.getFreeBytes()).toBe(4096);
});

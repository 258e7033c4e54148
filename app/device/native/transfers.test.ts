import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {DiskFullError} from '../files';
import {nativeFiles} from './files';
import {nativeTransfers} from './transfers';

jest.mock('react-native-blob-util', () =>
  require('../../../dev/jest/fakeBlobUtil').createFakeBlobUtil(),
);

const {config, fetch, fs} = jest.mocked(ReactNativeBlobUtil);
const DOWNLOAD = {url: 'https://api.test/media/2', fileName: 'ann/2.jpg'};
const UPLOAD = {
  url: 'https://api.test/catches',
  headers: {Authorization: 'Bearer token'},
  fields: {id: '1'},
  fileFieldName: 'media',
  fileName: 'ann/1.jpg',
  mimeType: 'image/jpeg',
};
let rootDirectory: string;

/** A task that reports progress once, then responds with `status` if one is given. */
const createTask = (status?: number) => {
  let cancel;
  const response = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (status) {
      setTimeout(() => resolve({info: () => ({status}), text: () => 'body'}));
    }
  });
  const progress = listener => {
    queueMicrotask(() => listener(5, 10));
    return task;
  };
  const task: any = Object.assign(response, {
    cancel,
    progress,
    uploadProgress: progress,
  });
  return task;
};

const stubDownload = (status?: number) =>
  config.mockImplementation(({path}): any => {
    writeFileSync(path!, 'received bytes');
    return {fetch: () => createTask(status)};
  });

beforeEach(async () => {
  Platform.OS = 'android';
  fs.df.mockResolvedValue({free: 10_000_000_000});
  fetch.mockReset().mockImplementation(() => createTask(201));
  rootDirectory = mkdtempSync(`${tmpdir()}/tailspan-transfers-`);
  fs.dirs.DocumentDir = `${rootDirectory}/documents`;
  fs.dirs.CacheDir = `${rootDirectory}/cache`;
  mkdirSync(fs.dirs.CacheDir);
  await nativeFiles.writeTextFile(UPLOAD.fileName, 'bass');
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

test('uploads the text fields and then the file by its path', async () => {
  await nativeTransfers.uploadFile(UPLOAD);

  expect(fetch).toHaveBeenCalledWith('POST', UPLOAD.url, UPLOAD.headers, [
    {name: 'id', data: '1'},
    {
      name: 'media',
      filename: '1.jpg',
      type: 'image/jpeg',
      data: `ReactNativeBlobUtil-file://${fs.dirs.DocumentDir}/storage/ann/1.jpg`,
    },
  ]);
});

test('resolves a refused upload with its status and body', async () => {
  fetch.mockImplementation(() => createTask(413));

  expect(await nativeTransfers.uploadFile(UPLOAD)).toEqual({
    status: 413,
    body: 'body',
  });
});

test('reports upload progress', async () => {
  const onProgress = jest.fn();

  await nativeTransfers.uploadFile({...UPLOAD, onProgress});

  expect(onProgress).toHaveBeenCalledWith(5, 10);
});

test('sends no request for a missing file', async () => {
  const upload = nativeTransfers.uploadFile({...UPLOAD, fileName: 'missing'});

  await expect(upload).rejects.toThrow('does not exist');
  expect(fetch).not.toHaveBeenCalled();
});

test('sends no request on Android without space for a copy of the file', async () => {
  fs.df.mockResolvedValue({free: 0});

  await expect(nativeTransfers.uploadFile(UPLOAD)).rejects.toThrow(
    DiskFullError,
  );
  expect(fetch).not.toHaveBeenCalled();
});

test('uploads on iOS with a full disk', async () => {
  Platform.OS = 'ios';
  fs.df.mockResolvedValue({free: 0});

  expect(await nativeTransfers.uploadFile(UPLOAD)).toMatchObject({status: 201});
});

test('sends no request when the signal is already aborted', async () => {
  const upload = nativeTransfers.uploadFile({
    ...UPLOAD,
    signal: AbortSignal.abort(),
  });

  await expect(upload).rejects.toThrow('aborted');
  expect(fetch).not.toHaveBeenCalled();
});

test('stores a successful download', async () => {
  stubDownload(200);

  await nativeTransfers.downloadFile(DOWNLOAD);

  expect(await nativeFiles.hasFile(DOWNLOAD.fileName)).toBe(true);
});

test('does not store the body of an error response', async () => {
  stubDownload(403);

  expect(await nativeTransfers.downloadFile(DOWNLOAD)).toEqual({status: 403});
  expect(await nativeFiles.hasFile(DOWNLOAD.fileName)).toBe(false);
});

test('leaves no partial file after an aborted download', async () => {
  stubDownload();
  const controller = new AbortController();

  const download = nativeTransfers.downloadFile({
    ...DOWNLOAD,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(download).rejects.toThrow('canceled');
  expect(await nativeFiles.hasFile(DOWNLOAD.fileName)).toBe(false);
  expect(readdirSync(fs.dirs.CacheDir)).toEqual([]);
});

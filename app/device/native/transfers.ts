import {Platform} from 'react-native';
import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {DiskFullError, getBaseName} from '../files';
import type {DownloadRequest, Transfers, UploadRequest} from '../transfers';
import {convertPathToUri, getAbsolutePath} from './filePaths';
import {nativeFiles} from './files';

/** Covers the text parts, and other writes made during the upload. */
const UPLOAD_MARGIN_BYTES = 5_000_000;

const runTransfer = async (
  startTask: () => StatefulPromise<FetchBlobResponse>,
  signal?: AbortSignal,
) => {
  if (signal?.aborted) {
    throw new Error('The transfer was aborted before it started');
  }
  const task = startTask();
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
};

/**
 * On Android the library copies the request body to a temporary file. If the
 * source is missing or the copy fails, it still sends the request, incomplete.
 */
const assertUploadable = async (fileName: string): Promise<void> => {
  if (!(await nativeFiles.hasFile(fileName))) {
    throw new Error(`File ${fileName} does not exist`);
  }
  if (Platform.OS !== 'android') {
    return;
  }
  const {size} = await ReactNativeBlobUtil.fs.stat(getAbsolutePath(fileName));
  const freeBytes = await nativeFiles.getFreeBytes();
  if (freeBytes < size + UPLOAD_MARGIN_BYTES) {
    throw new DiskFullError(
      `Cannot upload ${size} bytes with ${freeBytes} bytes free`,
    );
  }
};

const uploadFile = async (request: UploadRequest) => {
  const {url, headers, fileName, signal, onProgress} = request;
  await assertUploadable(fileName);
  const parts = [
    ...Object.entries(request.fields).map(([name, data]) => ({name, data})),
    {
      name: request.fileFieldName,
      filename: getBaseName(fileName),
      type: request.mimeType,
      data: ReactNativeBlobUtil.wrap(getAbsolutePath(fileName)),
    },
  ];
  const response = await runTransfer(
    () =>
      ReactNativeBlobUtil.fetch('POST', url, headers, parts).uploadProgress(
        (sentBytes, totalBytes) => onProgress?.(sentBytes, totalBytes),
      ),
    signal,
  );
  return {status: response.info().status, body: await response.text()};
};

const downloadFile = async (request: DownloadRequest) => {
  const {url, headers, fileName, signal, onProgress} = request;
  // The library also writes error bodies and partial downloads to its path.
  const path = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${createUuid()}`;
  const temporaryUri = convertPathToUri(path);
  try {
    const response = await runTransfer(
      () =>
        ReactNativeBlobUtil.config({path})
          .fetch('GET', url, headers)
          .progress((receivedBytes, totalBytes) =>
            onProgress?.(receivedBytes, totalBytes),
          ),
      signal,
    );
    const {status} = response.info();
    if (status >= 200 && status < 300) {
      await nativeFiles.importFile(temporaryUri, fileName);
    }
    return {status};
  } finally {
    await nativeFiles.deleteTemporaryFile(temporaryUri);
  }
};

export const nativeTransfers: Transfers = {uploadFile, downloadFile};

import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {getBaseName} from '../files';
import type {DownloadRequest, Transfers, UploadRequest} from '../transfers';
import {convertPathToUri, getAbsolutePath} from './filePaths';
import {nativeFiles} from './files';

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

const uploadFile = async (request: UploadRequest) => {
  const {url, headers, fileName, signal, onProgress} = request;
  // For a missing file, the library on Android would upload an empty part.
  if (!(await nativeFiles.hasFile(fileName))) {
    throw new Error(`File ${fileName} does not exist`);
  }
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

import {DiskFullError} from '../device/files';
import type {
  DownloadRequest,
  Transfers,
  UploadRequest,
} from '../device/transfers';
import type {Clock} from '../sync/clock';
import {
  type ApiCredentials,
  getAuthorizationHeader,
  REQUEST_TIMEOUT_MS,
} from './apiClient';
import {createNetworkError, createResponseError} from './apiError';

type FileUpload = Pick<
  UploadRequest,
  'fields' | 'fileFieldName' | 'fileName' | 'mimeType'
>;
type FileDownload = Pick<
  DownloadRequest,
  'fileName' | 'headers' | 'onProgress' | 'signal'
>;
type TransferControls = Required<
  Pick<DownloadRequest, 'signal' | 'onProgress'>
>;

/** Each method rejects with an ApiError, or with DiskFullError. */
export interface TransferClient {
  /** Resolves to the parsed response body. */
  uploadFile<TBody>(apiPath: string, upload: FileUpload): Promise<TBody>;
  downloadFile(apiPath: string, download: FileDownload): Promise<void>;
  /** Sends no session token, because a signed URL can be on another host. */
  downloadSignedUrl(url: string, download: FileDownload): Promise<void>;
}

const parseJsonBody = (body: string): unknown => {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
};

export const createTransferClient = (
  {apiUrl, transfers}: {apiUrl: string; transfers: Transfers},
  clock: Clock,
  credentials: ApiCredentials,
): TransferClient => {
  const headers = getAuthorizationHeader(credentials);

  /** Times out on lack of progress, so that a slow but moving transfer completes. */
  const runWithStallTimeout = async <TResponse>(
    startTransfer: (controls: TransferControls) => Promise<TResponse>,
    {onProgress, signal}: Partial<TransferControls> = {},
  ): Promise<TResponse> => {
    if (credentials.signal?.aborted || signal?.aborted) {
      throw createNetworkError('The transfer was aborted before it started');
    }
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let cancelTimer = clock.startTimer(abortTransfer, REQUEST_TIMEOUT_MS);
    credentials.signal?.addEventListener('abort', abortTransfer);
    signal?.addEventListener('abort', abortTransfer);
    try {
      return await startTransfer({
        signal: controller.signal,
        onProgress: (transferredBytes, totalBytes) => {
          cancelTimer();
          cancelTimer = clock.startTimer(abortTransfer, REQUEST_TIMEOUT_MS);
          onProgress?.(transferredBytes, totalBytes);
        },
      });
    } catch (error) {
      throw error instanceof DiskFullError ? error : createNetworkError(error);
    } finally {
      cancelTimer();
      credentials.signal?.removeEventListener('abort', abortTransfer);
      signal?.removeEventListener('abort', abortTransfer);
    }
  };

  const isSuccess = (status: number): boolean => status >= 200 && status < 300;

  const assertApiSuccess = (status: number, body: unknown): void => {
    if (status === 401) {
      credentials.onUnauthorized?.();
    }
    if (!isSuccess(status)) {
      throw createResponseError(status, body);
    }
  };

  const runDownload = (request: DownloadRequest) =>
    runWithStallTimeout(
      controls => transfers.downloadFile({...request, ...controls}),
      request,
    );

  return {
    uploadFile: async <TBody>(apiPath: string, upload: FileUpload) => {
      const url = apiUrl + apiPath;
      const response = await runWithStallTimeout(controls =>
        transfers.uploadFile({...upload, ...controls, url, headers}),
      );
      const body = parseJsonBody(response.body);
      assertApiSuccess(response.status, body);
      if (body === null) {
        throw createNetworkError(`The response of ${apiPath} is not JSON`);
      }
      return body as TBody;
    },

    downloadFile: async (apiPath, request) => {
      const url = apiUrl + apiPath;
      const {status} = await runDownload({
        ...request,
        url,
        headers: {...request.headers, ...headers},
      });
      assertApiSuccess(status, null);
    },

    downloadSignedUrl: async (url, request) => {
      const {status} = await runDownload({...request, url});
      if (!isSuccess(status)) {
        throw createResponseError(status, null);
      }
    },
  };
};

interface TransferRequest {
  url: string;
  headers?: Record<string, string>;
  /** A name in `Files`. */
  fileName: string;
  /** Aborting rejects the transfer. There is no other timeout. */
  signal?: AbortSignal;
  /** `totalBytes` is 0 or less when the length is unknown. */
  onProgress?: (transferredBytes: number, totalBytes: number) => void;
}

export interface UploadRequest extends TransferRequest {
  /** Text parts, sent before the file part. */
  fields: Record<string, string>;
  fileFieldName: string;
  mimeType: string;
}

export type DownloadRequest = TransferRequest;

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadResponse {
  status: number;
}

/**
 * Streams files between storage and the network. A transfer resolves for every
 * HTTP status, and rejects on a network error or an abort.
 */
export interface Transfers {
  /** Sends a multipart POST. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Sends a GET. The file appears only after a complete 2xx response. */
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
}

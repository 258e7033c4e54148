import type {MeasurementFailure} from '../measurer';

export type MediaErrorCode =
  | 'unreadable_media'
  | 'unsupported_media'
  | 'media_too_large'
  | 'video_too_long';

/** A fault of the file rather than of the server. The message names the cause for the sender. */
export class MediaError extends Error {
  constructor(
    readonly code: MediaErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'MediaError';
  }
}

/** Returns the failure that a MediaError stands for, and rethrows any other error. */
export const convertMediaError = (error: unknown): MeasurementFailure => {
  if (!(error instanceof MediaError)) {
    throw error;
  }
  return {
    status: 'failed',
    failReason:
      error.code === 'video_too_long' ? error.code : 'unreadable_media',
  };
};

import {getErrorCode} from '../logging/getErrorCode';

/** For the rejection of a pipeline into a response: a client that stops reading is not a server fault. */
export const ignoreClientDisconnect = (error: unknown): void => {
  if (getErrorCode(error) !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
};

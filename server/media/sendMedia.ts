import {pipeline} from 'node:stream/promises';
import type {Request, Response} from 'express';
import {ApiException, NotFoundApiException} from '../http/api.exception';
import {ignoreClientDisconnect} from '../http/ignoreClientDisconnect';
import type {ByteRange, MediaKey, MediaStore} from './mediaStore';

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined for the whole file, which is also a valid answer to a malformed or multiple range. */
const getRequestedRange = (
  request: Request,
  byteCount: number,
): ByteRange | undefined => {
  const ranges = request.range(byteCount, {combine: true});
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new ApiException(416, 'invalid_request', 'Range not satisfiable', {
      'Content-Range': `bytes */${byteCount}`,
    });
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
};

/** Streams a stored file, or the byte range that a video player asks for. */
export const sendMedia = async (
  response: Response,
  store: MediaStore,
  key: MediaKey,
): Promise<void> => {
  const byteCount = await store.getByteCount(key);
  if (byteCount === null) {
    throw new NotFoundApiException();
  }
  const range = getRequestedRange(response.req, byteCount);
  const content = await store.openReadStream(key, range);
  response.set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : byteCount,
  });
  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${byteCount}`);
  }
  // A player closes the connection whenever it seeks.
  await pipeline(content, response).catch(ignoreClientDisconnect);
};

import path from 'node:path';
import {promisify} from 'node:util';
import {InvalidInputError, parseInput} from '@tailspan/core/api/parseInput';
import type {CatchErrorCode} from '@tailspan/core/catches/catch';
import {
  type CatchUpload,
  catchUploadSchema,
  UPLOAD_MEDIA_FIELD,
  UPLOAD_METADATA_FIELD,
} from '@tailspan/core/catches/catchSchemas';
import {MAX_UPLOAD_BYTES} from '@tailspan/core/measuring/limits';
import type {Request, Response} from 'express';
import multer, {MulterError} from 'multer';
import {ApiException} from '../http/api.exception';
import {inspectMedia, type MediaInfo} from '../vision/media/inspectMedia';
import {MediaError, type MediaErrorCode} from '../vision/media/mediaError';

const MAX_METADATA_BYTES = 32 * 1024;
const MAX_REQUEST_BYTES = MAX_UPLOAD_BYTES + 2 * MAX_METADATA_BYTES;

const MEDIA_ERROR_STATUSES: Record<MediaErrorCode, number> = {
  media_too_large: 413,
  unsupported_media: 415,
  unreadable_media: 422,
  video_too_long: 422,
};

const createTooLargeException = () =>
  new ApiException<CatchErrorCode>(
    413,
    'media_too_large',
    `The file is larger than ${MAX_UPLOAD_BYTES / 1e6} MB.`,
  );

const throwMultipartError = (error: NodeJS.ErrnoException): never => {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw createTooLargeException();
  }
  // A failed system call, such as a write to a full disk, must stay a 5xx so that the phone retries.
  throw error.syscall
    ? error
    : new InvalidInputError({input: 'invalid_multipart'});
};

const parseMetadata = (text: string): CatchUpload => {
  let input: unknown;
  try {
    input = JSON.parse(text);
  } catch {
    throw new InvalidInputError({[UPLOAD_METADATA_FIELD]: 'invalid_json'});
  }
  return parseInput(catchUploadSchema, input);
};

/** Streams the request's file to filePath and returns its validated metadata. */
export const receiveUpload = async (
  request: Request,
  filePath: string,
): Promise<CatchUpload> => {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    throw createTooLargeException();
  }
  const parseMultipart = multer({
    storage: multer.diskStorage({
      destination: path.dirname(filePath),
      filename: (_request, _file, setName) =>
        setName(null, path.basename(filePath)),
    }),
    limits: {
      fileSize: MAX_UPLOAD_BYTES,
      files: 1,
      fieldSize: MAX_METADATA_BYTES,
      fields: 1,
    },
  }).single(UPLOAD_MEDIA_FIELD);
  await promisify(parseMultipart)(request, request.res as Response).catch(
    throwMultipartError,
  );
  if (!request.file) {
    throw new ApiException<CatchErrorCode>(
      400,
      'media_missing',
      `The request has no file named "${UPLOAD_MEDIA_FIELD}".`,
    );
  }
  return parseMetadata(request.body[UPLOAD_METADATA_FIELD]);
};

/** Refuses a corrupt, oversized or unsupported file with a 4xx that names the cause. */
export const inspectUpload = async (filePath: string): Promise<MediaInfo> => {
  try {
    return await inspectMedia(filePath);
  } catch (error) {
    if (!(error instanceof MediaError)) {
      throw error;
    }
    const {code, message} = error;
    throw new ApiException<CatchErrorCode>(
      MEDIA_ERROR_STATUSES[code],
      code,
      message,
    );
  }
};

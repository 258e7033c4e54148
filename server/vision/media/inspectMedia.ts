import {open} from 'node:fs/promises';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_VIDEO_BYTES,
} from '@tailspan/core/measuring/limits';
import sharp from 'sharp';
import {openPhoto, throwDamagedPhotoError} from './decodePhoto';
import {MediaError} from './mediaError';
import {probeVideo, type VideoStream} from './probeVideo';

export interface PhotoInfo {
  mediaType: 'photo';
  contentType: 'image/jpeg' | 'image/png';
  /** The size of the upright photo. */
  width: number;
  height: number;
}

export interface VideoInfo extends VideoStream {
  mediaType: 'video';
  contentType: 'video/mp4' | 'video/quicktime';
}

export type MediaInfo = PhotoInfo | VideoInfo;

const SIGNATURE_BYTES = 12;
const HEIF_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1', 'avif'];

const readSignature = async (filePath: string) => {
  const file = await open(filePath);
  try {
    const {buffer} = await file.read(Buffer.alloc(SIGNATURE_BYTES));
    const {size} = await file.stat();
    return {signature: buffer.toString('latin1'), byteCount: size};
  } finally {
    await file.close();
  }
};

/** Allowing formats by signature keeps uploads away from sharp's other decoders, such as SVG. */
const getContentType = (signature: string): MediaInfo['contentType'] => {
  if (signature.startsWith('\xff\xd8\xff')) {
    return 'image/jpeg';
  }
  if (signature.startsWith('\x89PNG')) {
    return 'image/png';
  }
  if (signature.slice(4, 8) !== 'ftyp') {
    throw new MediaError(
      'unsupported_media',
      'The file is not a JPEG or PNG photo, or an MP4 or MOV video.',
    );
  }
  const brand = signature.slice(8);
  if (HEIF_BRANDS.includes(brand)) {
    throw new MediaError(
      'unsupported_media',
      'HEIC and AVIF photos are not supported. Send the photo as JPEG.',
    );
  }
  return brand === 'qt  ' ? 'video/quicktime' : 'video/mp4';
};

const checkByteCount = (byteCount: number, maxByteCount: number): void => {
  if (byteCount > maxByteCount) {
    throw new MediaError(
      'media_too_large',
      `The file is larger than ${maxByteCount / 1e6} MB.`,
    );
  }
};

const readPhotoSize = async (filePath: string) => {
  const {autoOrient: size} = await sharp(filePath, {limitInputPixels: false})
    .metadata()
    .catch(throwDamagedPhotoError);
  if (size.width * size.height > MAX_PHOTO_PIXELS) {
    throw new MediaError(
      'media_too_large',
      `The photo is larger than ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    );
  }
  return size;
};

/** Reads the headers alone. Throws MediaError for an unsupported file or one past a limit. */
export const readMediaInfo = async (filePath: string): Promise<MediaInfo> => {
  const {signature, byteCount} = await readSignature(filePath);
  const contentType = getContentType(signature);
  if (contentType === 'image/jpeg' || contentType === 'image/png') {
    checkByteCount(byteCount, MAX_PHOTO_BYTES);
    return {
      mediaType: 'photo',
      contentType,
      ...(await readPhotoSize(filePath)),
    };
  }
  checkByteCount(byteCount, MAX_VIDEO_BYTES);
  return {mediaType: 'video', contentType, ...(await probeVideo(filePath))};
};

/**
 * Checks an upload before it is stored: readMediaInfo, then a decode of a photo
 * at a tiny size, which finds the truncation that its headers cannot show.
 */
export const inspectMedia = async (filePath: string): Promise<MediaInfo> => {
  const info = await readMediaInfo(filePath);
  if (info.mediaType === 'photo') {
    await openPhoto(filePath)
      .resize(32, 32, {fit: 'fill'})
      .raw()
      .toBuffer()
      .catch(throwDamagedPhotoError);
  }
  return info;
};

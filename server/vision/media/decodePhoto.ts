import {
  MAX_PHOTO_PIXELS,
  PICTURE_LONG_SIDE_PX,
} from '@tailspan/core/measuring/limits';
import sharp, {type Sharp} from 'sharp';
import type {RgbImage} from '../types';
import {MediaError} from './mediaError';
import {toRgbImage} from './rgbImage';

// No upload is decoded twice with the same operations, so the cache would only hold memory and open files.
sharp.cache(false);

/** Some phones write JPEG files that decode well but with warnings, so only errors fail. */
export const openPhoto = (filePath: string): Sharp =>
  sharp(filePath, {failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS});

export const throwDamagedPhotoError = (cause: unknown): never => {
  throw new MediaError('unreadable_media', 'The photo is damaged.', {cause});
};

/** Decodes to upright sRGB, with a long side of at most PICTURE_LONG_SIDE_PX. */
export const decodePhoto = (filePath: string): Promise<RgbImage> =>
  toRgbImage(
    openPhoto(filePath)
      .autoOrient()
      .resize(PICTURE_LONG_SIDE_PX, PICTURE_LONG_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'}),
  ).catch(throwDamagedPhotoError);

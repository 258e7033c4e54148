import ImageResizer from '@bam.tech/react-native-image-resizer';
import type {Resizer} from '../resizer';
import {rethrowWriteError} from './diskSpace';

const JPEG_QUALITY_PERCENT = 92;
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
// Measuring reads the EXIF focal length. The camera adapter writes no GPS tags.
const KEEP_METADATA = true;

export const nativeResizer: Resizer = {
  resizePhoto: async (sourceUri, maxSidePx) => {
    const {uri} = await ImageResizer.createResizedImage(
      sourceUri,
      maxSidePx,
      maxSidePx,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    ).catch(rethrowWriteError);
    return uri;
  },
};

import type {Resizer} from '../../../app/device/resizer';
import {createTemporaryFile, readUri} from './disk';

const JPEG_QUALITY = 0.92;

const encodeJpeg = (bitmap: ImageBitmap, scale: number) => {
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
};

export const browserResizer: Resizer = {
  resizePhoto: async (sourceUri, maxSidePx) => {
    const source = await readUri(sourceUri);
    const bitmap = await createImageBitmap(source);
    const scale = Math.min(
      1,
      maxSidePx / Math.max(bitmap.width, bitmap.height),
    );
    // A canvas drops the EXIF focal length, so a JPEG that fits is not re-encoded.
    const photo =
      scale === 1 && source.type === 'image/jpeg'
        ? source
        : await encodeJpeg(bitmap, scale);
    bitmap.close();
    return createTemporaryFile(photo);
  },
};

import {PICTURE_LONG_SIDE_PX} from '@tailspan/core/measuring/limits';
import {findCatch, updateCatch} from '../../database/catches/catchStore';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import type {OutboxOperation} from '../outbox';
import {deleteCatchFiles, getCatchFileName} from './catchFiles';

const THUMBNAIL_LONG_SIDE_PX = 720;

const storeResizedCopy = async (
  {device: {files, resizer}}: AccountResources,
  sourceName: string,
  targetName: string,
  longSidePx: number,
): Promise<void> => {
  const uri = await resizer.resizePhoto(files.getUri(sourceName), longSidePx);
  await files.importFile(uri, targetName);
};

/** Resolves to false if there is no space or memory for the picture and its thumbnail. */
const storeDownscaledCopies = async (
  resources: AccountResources,
  catchId: string,
): Promise<boolean> => {
  const pictureFileName = getCatchFileName(resources, catchId, 'picture');
  try {
    await storeResizedCopy(
      resources,
      getCatchFileName(resources, catchId, 'capture'),
      pictureFileName,
      PICTURE_LONG_SIDE_PX,
    );
    await storeResizedCopy(
      resources,
      pictureFileName,
      getCatchFileName(resources, catchId, 'thumbnail'),
      THUMBNAIL_LONG_SIDE_PX,
    );
    return true;
  } catch {
    await resources.device.files.deletePath(pictureFileName);
    return false;
  }
};

/**
 * The full-size photo is deleted only after the row names its replacement.
 * A photo that cannot be downscaled is uploaded at full size.
 */
export const downscalePhotoOperation: OutboxOperation = {
  type: 'catch.downscale',

  send: async (resources, {subjectId: catchId}) => {
    const {database, device} = resources;
    const captureName = getCatchFileName(resources, catchId, 'capture');

    if ((await findCatch(database, catchId))?.pictureFileName === captureName) {
      // A rolled-back row names a deleted photo, and then its copies are the only ones.
      const hasCapture = await device.files.hasFile(captureName);
      if (hasCapture && !(await storeDownscaledCopies(resources, catchId))) {
        return 'done';
      }
      const isUpdated = await writeBatch(database, batch =>
        updateCatch(batch, catchId, {
          pictureFileName: getCatchFileName(resources, catchId, 'picture'),
          thumbnailFileName: getCatchFileName(resources, catchId, 'thumbnail'),
        }),
      );
      if (!isUpdated) {
        await deleteCatchFiles(resources, catchId);
      }
    }
    await device.files.deletePath(captureName);
    return 'done';
  },
};

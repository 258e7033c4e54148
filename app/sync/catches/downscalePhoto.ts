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

/** The full-size photo is deleted only after the row names its replacement. */
export const downscalePhotoOperation: OutboxOperation = {
  type: 'catch.downscale',

  send: async (resources, {subjectId: catchId}) => {
    const {database, device} = resources;
    const captureName = getCatchFileName(resources, catchId, 'capture');
    const pictureFileName = getCatchFileName(resources, catchId, 'picture');
    const thumbnailFileName = getCatchFileName(resources, catchId, 'thumbnail');

    if ((await findCatch(database, catchId))?.pictureFileName === captureName) {
      try {
        await storeResizedCopy(
          resources,
          captureName,
          pictureFileName,
          PICTURE_LONG_SIDE_PX,
        );
        await storeResizedCopy(
          resources,
          pictureFileName,
          thumbnailFileName,
          THUMBNAIL_LONG_SIDE_PX,
        );
      } catch {
        // Without space or memory for a copy, the full-size photo is uploaded.
        await device.files.deletePath(pictureFileName);
        return 'done';
      }
      const isUpdated = await writeBatch(database, batch =>
        updateCatch(batch, catchId, {pictureFileName, thumbnailFileName}),
      );
      if (!isUpdated) {
        await deleteCatchFiles(resources, catchId);
      }
    }
    await device.files.deletePath(captureName);
    return 'done';
  },
};

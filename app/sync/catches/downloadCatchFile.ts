import type {Catch, CatchMedia} from '@tailspan/core/catches/catch';
import {ApiError} from '../../api/apiError';
import {findCatch, updateCatch} from '../../database/catches/catchStore';
import {type Batch, writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {deleteCatchFiles, getCatchFileName} from './catchFiles';

const DOWNLOADS = {
  thumbnail: {urlField: 'thumbnailUrl', fileField: 'thumbnailFileName'},
  picture: {urlField: 'pictureUrl', fileField: 'pictureFileName'},
  video: {urlField: 'originalUrl', fileField: 'videoFileName'},
} as const;

export interface CatchFile {
  catchId: string;
  kind: keyof typeof DOWNLOADS;
}

/** Stores the file under the catch's id, so that a changed signature never causes a second download. */
export const downloadCatchFile = async (
  resources: AccountResources,
  {catchId, kind}: CatchFile,
): Promise<void> => {
  const {database, client, transferClient} = resources;
  const fileName = getCatchFileName(resources, catchId, kind);
  const downloadMedia = async (media?: CatchMedia | null): Promise<void> => {
    if (!media) {
      throw new Error(`Catch ${catchId} has no media on the server`);
    }
    const url = media[DOWNLOADS[kind].urlField];
    await transferClient.downloadSignedUrl(url, {fileName});
  };

  try {
    await downloadMedia((await findCatch(database, catchId))?.media);
  } catch (error) {
    const isUrlExpired = error instanceof ApiError && error.statusCode === 403;
    if (!isUrlExpired) {
      throw error;
    }
    const {data} = await client.get<Catch>(`/catches/${catchId}`);
    await downloadMedia(data.media);
  }
  const wasDeletedDuringDownload = !(await findCatch(database, catchId));
  if (wasDeletedDuringDownload) {
    await deleteCatchFiles(resources, catchId);
  }
};

/** Names a downloaded file in its catch's row. */
export const recordCatchFile = (
  batch: Batch,
  resources: AccountResources,
  {catchId, kind}: CatchFile,
) =>
  updateCatch(batch, catchId, {
    [DOWNLOADS[kind].fileField]: getCatchFileName(resources, catchId, kind),
  });

/** Videos are too large to download unasked. Rejects with an ApiError or DiskFullError. */
export const downloadCatchVideo = async (
  resources: AccountResources,
  catchId: string,
): Promise<void> => {
  const file: CatchFile = {catchId, kind: 'video'};
  await downloadCatchFile(resources, file);
  await writeBatch(resources.database, batch =>
    recordCatchFile(batch, resources, file),
  );
};

import type {Catch} from '@tailspan/core/catches/catch';
import {
  type CatchUpload,
  UPLOAD_MEDIA_FIELD,
  UPLOAD_METADATA_FIELD,
} from '@tailspan/core/catches/catchSchemas';
import {ApiError} from '../../api/apiError';
import {findCatch} from '../../database/catches/catchStore';
import type {StoredCatch} from '../../database/catches/localCatch';
import type {AccountResources} from '../../session/accountContext';
import {fetchQueuedSubjectIds, type OutboxOperation} from '../outbox';
import {registerProductOperation} from '../products/registerProduct';
import {storeCatchResponse} from './applyCatchChanges';
import {assignMarker} from './catchMarker';
import {createRefusalRecorder} from './catchRefusal';

const getMediaFileName = async (
  {device}: AccountResources,
  {id, mediaType, pictureFileName, videoFileName}: StoredCatch,
): Promise<string> => {
  const fileName = mediaType === 'photo' ? pictureFileName : videoFileName;
  // A transfer reports a missing file as a network error, which would be retried forever.
  if (fileName === null || !(await device.files.hasFile(fileName))) {
    throw new ApiError({
      kind: 'refusal',
      statusCode: null,
      code: 'media_missing',
      message: `The ${mediaType} file of catch ${id} does not exist`,
    });
  }
  return fileName;
};

const postCatch = async (
  resources: AccountResources,
  storedCatch: StoredCatch,
  productId: string,
): Promise<Catch> => {
  const metadata: CatchUpload = {
    id: storedCatch.id,
    mediaType: storedCatch.mediaType,
    capturedAt: storedCatch.capturedAt,
    utcOffsetMinutes: storedCatch.utcOffsetMinutes,
    sentAt: new Date(resources.clock.now()).toISOString(),
    productId,
    lat: storedCatch.lat,
    lon: storedCatch.lon,
    tripId: storedCatch.tripId,
    notes: storedCatch.notes,
    isSaved: storedCatch.isSaved,
  };
  return resources.transferClient.uploadFile<Catch>('/catches', {
    fields: {[UPLOAD_METADATA_FIELD]: JSON.stringify(metadata)},
    fileFieldName: UPLOAD_MEDIA_FIELD,
    fileName: await getMediaFileName(resources, storedCatch),
    mimeType: storedCatch.mediaType === 'photo' ? 'image/jpeg' : 'video/mp4',
  });
};

/**
 * Earlier edits stay unsent after the upload: the server ignores the metadata
 * of a repeat, and the phone cannot tell a repeat from a first arrival.
 */
export const uploadCatchOperation: OutboxOperation = {
  type: 'catch.upload',

  send: async (resources, {subjectId: catchId}) => {
    const storedCatch = await findCatch(resources.database, catchId);
    if (storedCatch?.status !== 'pending') {
      return 'done';
    }
    const productId =
      storedCatch.productId ?? (await assignMarker(resources, storedCatch));
    const unsentProductIds = await fetchQueuedSubjectIds(
      resources.database,
      registerProductOperation,
    );
    if (productId === null || unsentProductIds.has(productId)) {
      return 'wait';
    }
    const response = postCatch(resources, storedCatch, productId);
    await storeCatchResponse(resources, catchId, response);
    return 'done';
  },

  recordRefusal: createRefusalRecorder('upload'),
};

import type {MediaType} from '@tailspan/core/catches/catch';
import {EMPTY_MEASUREMENT} from '@tailspan/core/catches/catchRules';
import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {v4 as createUuid} from 'uuid';
import {findCatch, putCatches} from '../../database/catches/catchStore';
import type {StoredCatch} from '../../database/catches/localCatch';
import {productTable} from '../../database/tables/products';
import {writeBatch} from '../../database/writeBatch';
import {DiskFullError} from '../../device/files';
import type {AccountResources} from '../../session/accountContext';
import {enqueueItem} from '../outbox';
import {deleteCatchFiles, getCatchFileName} from './catchFiles';
import {getMarkerFields} from './catchMarker';
import {addCatchDeletion} from './deleteCatch';
import {downscalePhotoOperation} from './downscalePhoto';
import {addCatchEdit} from './editCatch';
import {EMPTY_LOCAL_FIELDS} from './mergeCatch';
import {uploadCatchOperation} from './uploadCatch';

/** A database write that fails with less free space than this is blamed on the disk. */
const LOW_SPACE_BYTES = 10_000_000;

/** A later fix, such as one delivered when the app resumes, may be of another location. */
const MAX_LOCATION_DELAY_MS = 60_000;

export interface Capture {
  /** The camera's file. */
  temporaryUri: string;
  mediaType: MediaType;
  /** The active marker. With null, the catch waits until one is registered. */
  productId: string | null;
  location?: Coordinates | null;
  /** A fix that was requested at the shutter; storing the catch never waits for it. */
  pendingLocation?: Promise<Coordinates | null>;
  /** For a retake: the catch to delete in the same transaction. Its notes carry over. */
  replacedCatchId?: string;
}

const findActiveTripId = async ({features, database}: AccountResources) => {
  const tripFeature = features.find(feature => feature.findActiveTripId);
  return (await tripFeature?.findActiveTripId?.(database)) ?? null;
};

const createPendingCatch = async (
  resources: AccountResources,
  catchId: string,
  fileName: string,
  {mediaType, productId, replacedCatchId}: Capture,
): Promise<Omit<StoredCatch, 'lat' | 'lon'>> => {
  const {database, clock} = resources;
  const product = productId
    ? await productTable.find(database, productId)
    : null;
  const replacedCatch = replacedCatchId
    ? await findCatch(database, replacedCatchId)
    : null;
  return {
    ...EMPTY_MEASUREMENT,
    ...EMPTY_LOCAL_FIELDS,
    ...getMarkerFields(product),
    id: catchId,
    mediaType,
    pictureFileName: mediaType === 'photo' ? fileName : null,
    videoFileName: mediaType === 'video' ? fileName : null,
    capturedAt: new Date(clock.now()).toISOString(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    tripId: await findActiveTripId(resources),
    status: 'pending',
    failReason: null,
    speciesEditedByUser: false,
    weather: null,
    notes: replacedCatch?.notes ?? '',
    isSaved: false,
    media: null,
  };
};

/** Leaves a catch alone if it has a location already, which the angler may have pinned. */
const attachLateLocation = (
  {database, clock}: AccountResources,
  catchId: string,
  {lat, lon}: Coordinates,
): Promise<void> =>
  writeBatch(database, async batch => {
    const storedCatch = await findCatch(database, catchId);
    if (
      storedCatch?.lat === null &&
      clock.now() - Date.parse(storedCatch.capturedAt) <= MAX_LOCATION_DELAY_MS
    ) {
      await addCatchEdit(batch, catchId, {lat, lon});
    }
  });

/**
 * Makes a capture durable and resolves to the catch's id: the file is moved into
 * the app's storage, then the row and its outbox items are committed together.
 * If it rejects, with DiskFullError for lack of space, nothing has changed.
 */
export const captureCatch = async (
  resources: AccountResources,
  capture: Capture,
): Promise<string> => {
  const {files} = resources.device;
  const {temporaryUri, mediaType, pendingLocation, replacedCatchId} = capture;
  const catchId = createUuid();
  const fileKind = mediaType === 'photo' ? 'capture' : 'video';
  const fileName = getCatchFileName(resources, catchId, fileKind);
  let location = capture.location;
  const arrivedLocation = pendingLocation?.then(fix => (location ??= fix));

  try {
    await files.importFile(temporaryUri, fileName);
    await writeBatch(resources.database, async batch => {
      const fields = await createPendingCatch(
        resources,
        catchId,
        fileName,
        capture,
      );
      await putCatches(batch, [
        {...fields, lat: location?.lat ?? null, lon: location?.lon ?? null},
      ]);
      if (mediaType === 'photo') {
        await enqueueItem(batch, downscalePhotoOperation, catchId);
      }
      await enqueueItem(batch, uploadCatchOperation, catchId);
      if (replacedCatchId) {
        await addCatchDeletion(batch, resources, replacedCatchId);
      }
    });
  } catch (error) {
    const isSpaceLow = (await files.getFreeBytes()) < LOW_SPACE_BYTES;
    await files.deleteTemporaryFile(temporaryUri);
    await deleteCatchFiles(resources, catchId);
    throw isSpaceLow ? new DiskFullError(`No space for ${fileName}`) : error;
  }

  arrivedLocation
    ?.then(fix => fix && attachLateLocation(resources, catchId, fix))
    .catch(error => console.warn(`Catch ${catchId} has no location`, error));
  return catchId;
};

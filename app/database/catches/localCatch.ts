import type {Catch} from '@tailspan/core/catches/catch';
import type {CatchEdit} from '@tailspan/core/catches/catchSchemas';
import type {ApiFailure} from '../../api/apiError';

export type CatchSyncState =
  'waiting_for_marker' | 'queued' | 'measuring' | 'refused' | 'synced';

export interface CatchRefusal extends ApiFailure {
  action: 'upload' | 'edit' | 'delete';
}

type MarkerField = 'productId' | 'markerModel' | 'markerSizeMm';

/** Null while the catch waits for a marker to be registered. */
export type CatchMarker = {[Field in MarkerField]: Catch[Field] | null};

/** Names in the device's `Files`; null while the file is not on this phone. */
export interface CatchFileNames {
  pictureFileName: string | null;
  thumbnailFileName: string | null;
  videoFileName: string | null;
}

/** The server's record, if any, with this phone's unsent edit applied. */
export interface StoredCatch
  extends Omit<Catch, MarkerField>, CatchMarker, CatchFileNames {
  /** The fields changed on this phone that the server has not acknowledged. */
  unsentEdit: CatchEdit;
  refusal: CatchRefusal | null;
  /** True from a local deletion until the server acknowledges it. */
  isDeleted: boolean;
}

/** A stored catch with the fields that are derived from it. */
export interface LocalCatch extends StoredCatch {
  syncState: CatchSyncState;
  needsSpecies: boolean;
  /** Width divided by height; null until the catch is measured. */
  pictureAspectRatio: number | null;
}

export const SUMMARY_FIELDS = [
  'id',
  'mediaType',
  'capturedAt',
  'utcOffsetMinutes',
  'lat',
  'lon',
  'tripId',
  'status',
  'failReason',
  'syncState',
  'refusal',
  'lengthMm',
  'girthMm',
  'weightEstG',
  'speciesCode',
  'speciesConfidence',
  'speciesEditedByUser',
  'needsSpecies',
  'isSaved',
  'pictureAspectRatio',
  'pictureFileName',
  'thumbnailFileName',
] as const;

/** The part of a catch that lists, the map and statistics read. */
export type CatchSummary = Pick<LocalCatch, (typeof SUMMARY_FIELDS)[number]>;

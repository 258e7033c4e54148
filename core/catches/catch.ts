import type {MarkerModel} from '../markers/markerModels';
import type {FailReason} from '../measuring/failReasons';
import type {OverlayGeometry} from '../measuring/overlayGeometry';
import type {Weather} from './weather';

export const MEDIA_TYPES = ['photo', 'video'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** `pending` exists only on the phone, before the upload is acknowledged. */
export type CatchStatus = 'pending' | 'measuring' | 'measured' | 'failed';

export type CatchErrorCode =
  /** 410: an upload or edit of a catch that has been deleted. */
  | 'catch_deleted'
  /** 400: the multipart body has no `media` file. */
  | 'media_missing'
  /** 403: a signed URL that has expired or been altered. */
  | 'media_url_invalid'
  /** 413: over the limit of bytes or pixels. */
  | 'media_too_large'
  /** 415: a recognized format that is not accepted, such as HEIC. */
  | 'unsupported_media'
  /** 422 */
  | 'unreadable_media'
  | 'video_too_long'
  | 'product_not_found'
  | 'species_not_found'
  | 'location_missing'
  /** 503: the weather server is not configured, is unreachable or has no data. */
  | 'weather_unavailable';

export interface SpeciesCandidate {
  code: string;
  confidence: number;
}

/** Signed absolute URLs. After expiresAt they return 403; `GET /catches/:id` has current ones. */
export interface CatchMedia {
  /** The uploaded photo or video; supports range requests. */
  originalUrl: string;
  /** The upright photo, or a video's best frame, without lines or metadata. */
  pictureUrl: string;
  overlayUrl: string;
  thumbnailUrl: string;
  expiresAt: string;
}

/** Null, or empty, until the catch is measured. */
export interface CatchMeasurement {
  lengthMm: number | null;
  toleranceMm: number | null;
  depthMm: number | null;
  girthMm: number | null;
  weightEstG: number | null;
  /** Null means "Unknown" if speciesEditedByUser, and otherwise "Needs species". */
  speciesCode: string | null;
  /** The model's confidence in its first candidate, from 0 to 1. */
  speciesConfidence: number | null;
  /** The model's top 3, most likely first. */
  speciesCandidates: SpeciesCandidate[];
  overlayGeometry: OverlayGeometry | null;
}

/** The owner's view of a catch, and the sync kind `catch`. Never sent to another angler. */
export interface Catch extends CatchMeasurement {
  id: string;
  mediaType: MediaType;
  capturedAt: string;
  /** East of UTC is positive. */
  utcOffsetMinutes: number;
  lat: number | null;
  lon: number | null;
  tripId: string | null;
  productId: string;
  markerModel: MarkerModel;
  markerSizeMm: number;
  status: CatchStatus;
  failReason: FailReason | null;
  speciesEditedByUser: boolean;
  weather: Weather | null;
  notes: string;
  isSaved: boolean;
  /** Null unless the status is `measured`. */
  media: CatchMedia | null;
}

import type {Catch} from '@tailspan/core/catches/catch';
import type {MediaUrlsService} from '../media/mediaUrls.service';
import type {CatchEntity} from './catch.entity';

/** The owner's view, with the exact location and the original's URL. */
export const toCatchResponse = (
  row: CatchEntity,
  mediaUrls: MediaUrlsService,
): Catch => ({
  id: row.id,
  status: row.status,
  failReason: row.failReason,
  mediaType: row.mediaType,
  capturedAt: row.capturedAt.toISOString(),
  utcOffsetMinutes: row.utcOffsetMinutes,
  lat: row.lat,
  lon: row.lon,
  tripId: row.tripId,
  productId: row.productId,
  markerModel: row.markerModel,
  markerSizeMm: row.markerSizeMm,
  lengthMm: row.lengthMm,
  toleranceMm: row.toleranceMm,
  depthMm: row.depthMm,
  girthMm: row.girthMm,
  weightEstG: row.weightEstG,
  speciesCode: row.speciesCode,
  speciesConfidence: row.speciesConfidence,
  speciesCandidates: row.speciesCandidates,
  speciesEditedByUser: row.speciesEditedByUser,
  overlayGeometry: row.overlayGeometry,
  weather: row.weather,
  notes: row.notes,
  isSaved: row.isSaved,
  media:
    row.status === 'measured' && row.mediaId
      ? mediaUrls.getOwnerUrls(row.mediaId)
      : null,
});

import type {Entry, SharedEntry} from '@tailspan/core/contests/entry';
import type {MediaUrlsService} from '../../media/mediaUrls.service';
import type {EntryEntity} from '../entities/entry.entity';
import type {MeasuredCatch} from './measuredCatches';

export const toEntry = (entry: EntryEntity): Entry => ({
  id: entry.id,
  contestId: entry.contestId,
  catchId: entry.catchId,
  speciesCode: entry.speciesCode,
  score: entry.score,
  submittedAt: entry.submittedAt.toISOString(),
  rejectionReason: entry.rejectionReason,
});

/** Copies named fields only, so that a column added to a catch is never shared by accident. */
export const toSharedEntry = (
  entry: EntryEntity,
  {girthMm, markerModel, mediaId, overlayGeometry}: MeasuredCatch,
  mediaUrls: MediaUrlsService,
): SharedEntry => ({
  id: entry.id,
  speciesName: entry.speciesName,
  lengthMm: entry.lengthMm,
  girthMm,
  recordLengthMm: entry.recordLengthMm,
  recordLengthSource: entry.recordLengthSource,
  score: entry.score,
  pictureUrl: mediaUrls.getSharedUrl(mediaId, 'picture'),
  geometry: overlayGeometry,
  markerModel,
});

import type {
  Post,
  PostedCatch,
  PostedCatchDetails,
} from '@tailspan/core/posts/post';
import type {MediaUrlsService} from '../media/mediaUrls.service';
import type {
  PostedCatchDetailsRow,
  PostedCatchRow,
  PostRow,
} from './postQueries';

const toPostedCatch = (
  row: PostedCatchRow,
  mediaUrls: MediaUrlsService,
): PostedCatch => ({
  id: row.id,
  speciesCode: row.speciesCode,
  lengthMm: row.lengthMm,
  girthMm: row.girthMm,
  weightEstG: row.weightEstG,
  thumbnailUrl: mediaUrls.getSharedUrl(row.mediaId, 'thumbnail'),
});

export const toPostedCatchDetails = (
  row: PostedCatchDetailsRow,
  mediaUrls: MediaUrlsService,
): PostedCatchDetails => ({
  ...toPostedCatch(row, mediaUrls),
  pictureUrl: mediaUrls.getSharedUrl(row.mediaId, 'picture'),
  geometry: row.geometry,
});

export const toPost = (row: PostRow, mediaUrls: MediaUrlsService): Post => ({
  id: row.id,
  author: {anglerId: row.userId, displayName: row.displayName},
  caption: row.caption,
  createdAt: row.createdAt.toISOString(),
  catches: row.catches.map(catchRow => toPostedCatch(catchRow, mediaUrls)),
  takedownReason: row.takedownReason,
});

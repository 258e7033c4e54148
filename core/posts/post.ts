import {array, type InferType, object, string} from 'yup';
import {idSchema} from '../api/fields';
import type {OverlayGeometry} from '../measuring/overlayGeometry';

export const MAX_POST_CATCH_COUNT = 10;
export const MAX_CAPTION_LENGTH = 500;
export const FEED_PAGE_SIZE = 20;

/** The only account fields that other anglers receive. */
export interface AnglerProfile {
  anglerId: string;
  displayName: string;
}

/** A catch as other anglers see it. It has no capture time or weather, which would narrow down the location. */
export interface PostedCatch {
  id: string;
  speciesCode: string | null;
  lengthMm: number;
  girthMm: number;
  weightEstG: number;
  thumbnailUrl: string;
}

/** `GET /posts/:id/catches/:catchId`. */
export interface PostedCatchDetails extends PostedCatch {
  pictureUrl: string;
  geometry: OverlayGeometry;
}

export interface Post {
  id: string;
  author: AnglerProfile;
  caption: string;
  createdAt: string;
  /** In the author's order; never empty. */
  catches: PostedCatch[];
  /** Set by the operator. Such a post is returned to its author only. */
  takedownReason: string | null;
}

export const newPostSchema = object({
  id: idSchema,
  catchIds: array(idSchema)
    .required('required')
    .min(1, 'required')
    .max(MAX_POST_CATCH_COUNT, 'too_long')
    .test({
      name: 'unique-ids',
      message: 'duplicate_id',
      skipAbsent: true,
      test: ids => new Set(ids).size === ids.length,
    }),
  caption: string().trim().max(MAX_CAPTION_LENGTH, 'too_long').default(''),
});

export type NewPost = InferType<typeof newPostSchema>;

import {type InferType, string} from 'yup';
import {type Page, pageQuerySchema} from '../api/paging';
import type {AnglerProfile} from './post';

export type FollowStatus = 'requested' | 'accepted';

/** `GET /relationships/:anglerId`, from the caller's side. */
export interface Relationship {
  /** The caller's follow of the angler. */
  outgoingStatus: FollowStatus | null;
  /** The angler's follow of the caller. */
  incomingStatus: FollowStatus | null;
  /** True if the caller blocks the angler. A block of the caller is never disclosed. */
  isBlocked: boolean;
}

export const RELATIONSHIP_LISTS = [
  'requests',
  'followers',
  'following',
  'blocked',
] as const;

export type RelationshipList = (typeof RELATIONSHIP_LISTS)[number];

export interface RelatedAngler extends AnglerProfile {
  /** Null in the `blocked` list. */
  status: FollowStatus | null;
  /** Tells namesakes apart, since display names are not unique. A private contest is preferred. */
  sharedContestName: string | null;
}

/** `GET /relationships?list=`, newest first. */
export interface RelatedAnglerPage extends Page<RelatedAngler> {
  totalCount: number;
}

export const relationshipQuerySchema = pageQuerySchema.shape({
  list: string()
    .required('required')
    .oneOf(RELATIONSHIP_LISTS, 'invalid_choice'),
});

export type RelationshipQuery = InferType<typeof relationshipQuerySchema>;

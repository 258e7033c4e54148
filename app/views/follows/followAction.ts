import type {FollowStatus} from '@tailspan/core/posts/relationship';

const ENDING_ACTIONS = {
  requested: 'cancelRequest',
  accepted: 'unfollow',
} as const;

/** Returns the action that starts or ends the angler's own follow. */
export const getFollowAction = (outgoingStatus: FollowStatus | null) =>
  outgoingStatus === null ? 'follow' : ENDING_ACTIONS[outgoingStatus];

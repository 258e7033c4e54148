import type {ContestRole, ContestVisibility} from './contest';

/** `viewer` is any member, and any signed-in angler if the contest is public. */
export type AccessLevel = 'viewer' | 'member' | 'organizer';

type AccessRefusal =
  'contest_not_found' | 'membership_required' | 'organizer_required';

/** A non-member gets the same answer for a private contest as for one that does not exist. */
export const getAccessRefusal = (
  visibility: ContestVisibility,
  role: ContestRole | null,
  requiredLevel: AccessLevel,
): AccessRefusal | null => {
  if (role === null && visibility === 'private') {
    return 'contest_not_found';
  }
  if (requiredLevel === 'organizer' && role !== 'organizer') {
    return 'organizer_required';
  }
  if (requiredLevel === 'member' && role === null) {
    return 'membership_required';
  }
  return null;
};

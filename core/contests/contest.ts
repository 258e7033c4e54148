export const CONTEST_VISIBILITIES = ['private', 'public'] as const;
export type ContestVisibility = (typeof CONTEST_VISIBILITIES)[number];

export const SCORING_MODES = ['length', 'percentRecord'] as const;
export type ScoringMode = (typeof SCORING_MODES)[number];

export const MAX_CONTEST_NAME_LENGTH = 60;
export const MAX_COUNTED_ENTRIES = 10;
export const MAX_LATE_UPLOAD_HOURS = 12;

/** What the organizer sets. */
export interface ContestSettings {
  name: string;
  visibility: ContestVisibility;
  startAt: string;
  endAt: string;
  /** Empty allows every species. */
  speciesCodes: string[];
  scoring: ScoringMode;
  maxCounted: number;
  /** How long after endAt a catch that was captured in time is still accepted. */
  lateUploadHours: number;
}

export type ContestRole = 'organizer' | 'member';

/** A contest as the requesting angler sees it; the sync kind `contest`. */
export interface Contest extends ContestSettings {
  id: string;
  /** Null for a public contest that the angler has not joined. */
  role: ContestRole | null;
  /** Sent only to the organizer of a private contest. */
  inviteCode: string | null;
}

/** Adds the values that change too often to be synced to every member. */
export interface ContestDetails extends Contest {
  organizerName: string;
  memberCount: number;
  areRulesLocked: boolean;
}

export interface ContestMember {
  anglerId: string;
  displayName: string;
  role: ContestRole;
  joinedAt: string;
}

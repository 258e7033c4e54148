import type {Page} from '../api/paging';
import type {ScoringMode} from './contest';
import type {SharedEntry} from './entry';

export const LEADERBOARD_POLL_INTERVAL_MS = 10_000;

export interface LeaderboardRow {
  rank: number;
  anglerId: string;
  displayName: string;
  score: number;
  countedEntryCount: number;
  /** The picture of the angler's best entry. */
  thumbnailUrl: string;
}

/** `GET /contests/:id/leaderboard`. Only anglers with an entry that counts are ranked. */
export interface Leaderboard extends Page<LeaderboardRow> {
  scoring: ScoringMode;
  rankedAnglerCount: number;
  /** The requesting angler's row, whichever page it is on. */
  ownRow: LeaderboardRow | null;
  /** Flagged entries that await review; null unless the angler is the organizer. */
  flaggedEntryCount: number | null;
}

/** `GET /contests/:id/leaderboard/:anglerId`. */
export interface CountedEntries {
  /** Best first. */
  entries: SharedEntry[];
}

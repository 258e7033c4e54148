import type {Catch} from '../catches/catch';
import {needsSpecies} from '../catches/catchRules';
import type {ContestSettings} from './contest';
import {getContestPhase, isCapturedDuringContest} from './phase';

export type IneligibilityReason =
  | 'contest_closed'
  | 'contest_not_started'
  | 'capture_outside_contest'
  | 'catch_not_measured'
  | 'species_required'
  | 'species_not_allowed'
  | 'species_without_record';

export interface EntryCandidate extends Pick<
  Catch,
  'status' | 'capturedAt' | 'speciesCode' | 'speciesEditedByUser'
> {
  /** Null for "Unknown" and for a species with no published length. */
  recordLengthMm: number | null;
}

/** Returns why the catch cannot enter, or null if it can. Reasons that the angler cannot fix come first. */
export const getIneligibilityReason = (
  contest: ContestSettings,
  candidate: EntryCandidate,
  nowMs: number,
): IneligibilityReason | null => {
  const phase = getContestPhase(contest, nowMs);
  if (phase === 'closed') {
    return 'contest_closed';
  }
  if (phase === 'upcoming') {
    return 'contest_not_started';
  }
  if (!isCapturedDuringContest(contest, candidate.capturedAt)) {
    return 'capture_outside_contest';
  }
  if (candidate.status !== 'measured') {
    return 'catch_not_measured';
  }
  if (needsSpecies(candidate)) {
    return 'species_required';
  }
  const isSpeciesAllowed =
    contest.speciesCodes.length === 0 ||
    contest.speciesCodes.some(code => code === candidate.speciesCode);
  if (!isSpeciesAllowed) {
    return 'species_not_allowed';
  }
  if (
    contest.scoring === 'percentRecord' &&
    candidate.recordLengthMm === null
  ) {
    return 'species_without_record';
  }
  return null;
};

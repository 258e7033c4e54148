import type {Catch} from '@tailspan/core/catches/catch';
import {getIneligibilityReason} from '@tailspan/core/contests/eligibility';
import {
  type Entry,
  getEntryId,
  type SharedEntry,
} from '@tailspan/core/contests/entry';
import {type EntryFlag, getEntryFlags} from '@tailspan/core/contests/flags';
import {calculateScore} from '@tailspan/core/contests/scoring';
import type {Species} from '@tailspan/core/species/species';
import {createContestError, type FakeContest} from './fakeContest';

export interface FakeEntry {
  anglerId: string;
  record: Entry;
  shared: SharedEntry;
  thumbnailUrl: string;
  capturedAt: string;
  suggestedSpeciesCodes: string[];
  /** Empty once the organizer has reviewed the entry. */
  pendingFlags: EntryFlag[];
}

/** The in-memory API keeps no fingerprint or clock offset, so it applies no rule that needs one. */
export const createFakeEntry = (
  contest: FakeContest,
  anglerId: string,
  fish: Catch,
  species: Species | undefined,
): FakeEntry => {
  const {speciesCode, lengthMm, girthMm, media, overlayGeometry} = fish;
  const recordLengthMm = species?.recordLengthMm ?? null;
  const reason = getIneligibilityReason(
    contest.settings,
    {...fish, recordLengthMm},
    Date.now(),
  );
  if (reason || !lengthMm || !girthMm || !media || !overlayGeometry) {
    throw createContestError(reason ?? 'catch_not_measured');
  }
  const id = getEntryId(contest.id, fish.id);
  const score = calculateScore(
    contest.settings.scoring,
    lengthMm,
    recordLengthMm,
  );
  const suggestedSpeciesCodes = fish.speciesCandidates.map(({code}) => code);
  return {
    anglerId,
    record: {
      id,
      contestId: contest.id,
      catchId: fish.id,
      speciesCode,
      score,
      submittedAt: new Date().toISOString(),
      rejectionReason: null,
    },
    shared: {
      id,
      speciesName: species?.commonName ?? null,
      lengthMm,
      girthMm,
      recordLengthMm,
      recordLengthSource: species?.recordLengthSource ?? null,
      score,
      pictureUrl: media.pictureUrl,
      geometry: overlayGeometry,
      markerModel: fish.markerModel,
    },
    thumbnailUrl: media.thumbnailUrl,
    capturedAt: fish.capturedAt,
    suggestedSpeciesCodes,
    pendingFlags: getEntryFlags({
      speciesCode,
      suggestedSpeciesCodes,
      lengthMm,
      recordLengthMm,
      hasLookAlike: false,
      clockOffsetMs: 0,
    }),
  };
};

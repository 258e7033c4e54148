import {getIneligibilityReason} from '@tailspan/core/contests/eligibility';
import {getEntryId} from '@tailspan/core/contests/entry';
import {getEntryFlags, isCaptureInFuture} from '@tailspan/core/contests/flags';
import {calculateScore} from '@tailspan/core/contests/scoring';
import type {EntityManager} from 'typeorm';
import type {CatchEntity} from '../../catches/catch.entity';
import {SpeciesEntity} from '../../species/species.entity';
import {ContestException} from '../contest.exception';
import {toContestSettings} from '../contestResponses';
import type {ContestEntity} from '../entities/contest.entity';
import {EntryEntity} from '../entities/entry.entity';
import {requireMeasuredCatch} from './measuredCatches';
import {screenPicture, splitFingerprint} from './pictureScreening';

const assertEligible = (
  contest: ContestEntity,
  fish: CatchEntity,
  recordLengthMm: number | null,
  submittedAt: Date,
): void => {
  const reason = getIneligibilityReason(
    toContestSettings(contest),
    {...fish, capturedAt: fish.capturedAt.toISOString(), recordLengthMm},
    submittedAt.getTime(),
  );
  if (reason) {
    throw new ContestException(reason);
  }
  if (isCaptureInFuture(fish.capturedAt.getTime(), fish.createdAt.getTime())) {
    throw new ContestException('capture_in_future');
  }
};

/** Returns the scored and flagged entry, not yet inserted, or throws the reason for refusing it. */
export const buildEntry = async (
  manager: EntityManager,
  contest: ContestEntity,
  fish: CatchEntity,
  submittedAt: Date,
): Promise<EntryEntity> => {
  const species = fish.speciesCode
    ? await manager.findOneBy(SpeciesEntity, {code: fish.speciesCode})
    : null;
  const recordLengthMm = species?.recordLengthMm ?? null;
  assertEligible(contest, fish, recordLengthMm, submittedAt);

  const {lengthMm, fingerprint} = requireMeasuredCatch(fish);
  const hashes = splitFingerprint(fingerprint);
  const screening = await screenPicture(manager, contest.id, hashes);
  const flags = getEntryFlags({
    speciesCode: fish.speciesCode,
    suggestedSpeciesCodes: fish.speciesCandidates.map(({code}) => code),
    lengthMm,
    recordLengthMm,
    hasLookAlike: screening.hasLookAlike,
    clockOffsetMs: fish.clockOffsetMs,
  });
  return manager.create(EntryEntity, {
    id: getEntryId(contest.id, fish.id),
    contestId: contest.id,
    userId: fish.userId,
    catchId: fish.id,
    speciesCode: fish.speciesCode,
    speciesName: species?.commonName ?? null,
    lengthMm,
    recordLengthMm,
    recordLengthSource: species?.recordLengthSource ?? null,
    score: calculateScore(contest.scoring, lengthMm, recordLengthMm),
    capturedAt: fish.capturedAt,
    submittedAt,
    ...hashes,
    flags,
    lookAlikeEntryId: screening.lookAlikeEntryId,
    status: flags.length > 0 ? 'flagged' : 'accepted',
    rejectionReason: null,
  });
};

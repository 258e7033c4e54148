import type {EntityManager} from 'typeorm';
import {
  LOOK_ALIKE_MAX_DISTANCE,
  PICTURE_HASH_BIT_COUNT,
  SAME_PICTURE_MAX_DISTANCE,
} from '../../vision/fingerprintDistance';
import {ContestException} from '../contest.exception';
import type {EntryEntity} from '../entities/entry.entity';

type PictureHashes = Pick<EntryEntity, 'pictureHash' | 'fishHash'>;

interface SimilarPicture {
  /** Null for a rejected picture. */
  entryId: string | null;
  isSamePicture: boolean;
}

interface ScreeningResult {
  hasLookAlike: boolean;
  /** Null also when the only look-alike is a rejected picture whose entry is gone. */
  lookAlikeEntryId: string | null;
}

/** Returns the two hashes of a hexadecimal fingerprint as PostgreSQL bit strings. */
export const splitFingerprint = (fingerprint: string): PictureHashes => {
  const bits = BigInt(`0x${fingerprint}`)
    .toString(2)
    .padStart(fingerprint.length * 4, '0');
  return {
    pictureHash: bits.slice(0, PICTURE_HASH_BIT_COUNT),
    fishHash: bits.slice(PICTURE_HASH_BIT_COUNT),
  };
};

const findSimilarPictures = (
  manager: EntityManager,
  contestId: string,
  {pictureHash, fishHash}: PictureHashes,
): Promise<SimilarPicture[]> =>
  manager.query(
    `SELECT id AS "entryId", bit_count(picture_hash # $2) <= $3 AS "isSamePicture"
     FROM (
       SELECT id, contest_id, picture_hash, fish_hash FROM contest_entries
       UNION ALL
       SELECT NULL, contest_id, picture_hash, fish_hash FROM contest_rejected_pictures
     ) pictures
     WHERE contest_id = $1
       AND (bit_count(picture_hash # $2) <= $3 OR bit_count(fish_hash # $4) <= $5)
     ORDER BY bit_count(fish_hash # $4)`,
    [
      contestId,
      pictureHash,
      SAME_PICTURE_MAX_DISTANCE,
      fishHash,
      LOOK_ALIKE_MAX_DISTANCE,
    ],
  );

/**
 * Throws if the picture is in the contest or was rejected from it. The contest
 * must be locked, so that two copies submitted together see each other.
 */
export const screenPicture = async (
  manager: EntityManager,
  contestId: string,
  hashes: PictureHashes,
): Promise<ScreeningResult> => {
  const similarPictures = await findSimilarPictures(manager, contestId, hashes);
  const copies = similarPictures.filter(({isSamePicture}) => isSamePicture);
  if (copies.some(({entryId}) => entryId === null)) {
    throw new ContestException('picture_rejected');
  }
  if (copies.length > 0) {
    throw new ContestException('duplicate_picture');
  }
  return {
    hasLookAlike: similarPictures.length > 0,
    lookAlikeEntryId:
      similarPictures.find(({entryId}) => entryId !== null)?.entryId ?? null,
  };
};

/** Keeps the pictures of these entries out of their contest, from every account. */
export const rejectPictures = async (
  manager: EntityManager,
  entries: EntryEntity[],
): Promise<void> => {
  await manager.query(
    `INSERT INTO contest_rejected_pictures (contest_id, picture_hash, fish_hash)
     SELECT contest_id, picture_hash, fish_hash FROM contest_entries WHERE id = ANY($1)
     ON CONFLICT DO NOTHING`,
    [entries.map(entry => entry.id)],
  );
};

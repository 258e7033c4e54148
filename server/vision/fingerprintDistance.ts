/**
 * A fingerprint is two hashes in one hexadecimal string: the whole picture's, then the fish's.
 * Each is compared by its own Hamming distance, which PostgreSQL's bit_count also gives.
 */
export const PICTURE_HASH_BIT_COUNT = 512;
export const FISH_HASH_BIT_COUNT = 256;

/** Up to this picture distance, one is a re-encoded, resized, mirrored or turned copy of the other. */
export const SAME_PICTURE_MAX_DISTANCE = 64;

/** Up to this fish distance, one is a cropped copy of the other, or a second shot of the same pose. */
export const LOOK_ALIKE_MAX_DISTANCE = 64;

interface FingerprintDistance {
  picture: number;
  fish: number;
}

export type FingerprintMatch = 'same_picture' | 'look_alike' | 'different';

const parseBits = (fingerprint: string): string[] =>
  [...fingerprint].flatMap(digit => [
    ...parseInt(digit, 16).toString(2).padStart(4, '0'),
  ]);

const getFingerprintDistance = (
  left: string,
  right: string,
): FingerprintDistance => {
  const rightBits = parseBits(right);
  const differences = parseBits(left).map(
    (bit, index) => bit !== rightBits[index],
  );
  return {
    picture: differences.slice(0, PICTURE_HASH_BIT_COUNT).filter(Boolean)
      .length,
    fish: differences.slice(PICTURE_HASH_BIT_COUNT).filter(Boolean).length,
  };
};

export const compareFingerprints = (
  left: string,
  right: string,
): FingerprintMatch => {
  const distance = getFingerprintDistance(left, right);
  if (distance.picture <= SAME_PICTURE_MAX_DISTANCE) {
    return 'same_picture';
  }
  return distance.fish <= LOOK_ALIKE_MAX_DISTANCE ? 'look_alike' : 'different';
};

const INVITE_CODE_LENGTH = 6;

/** Omits 0, O, 1, I and L, and the letters that resemble 8, 5, 2 and V. */
const INVITE_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';

export const INVITE_CODE_PATTERN = new RegExp(
  `^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`,
);

/** getRandomInteger must be cryptographically secure and uniform on [0, upperBound). */
export const createInviteCode = (
  getRandomInteger: (upperBound: number) => number,
): string =>
  Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_CODE_ALPHABET[getRandomInteger(INVITE_CODE_ALPHABET.length)],
  ).join('');

export const normalizeInviteCode = (input: string): string =>
  input.replace(/[\s-]/g, '').toUpperCase();

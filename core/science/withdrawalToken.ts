import {hmac} from '@noble/hashes/hmac';
import {sha256} from '@noble/hashes/sha2';
import {bytesToHex, randomBytes} from '@noble/hashes/utils';
import {base32crockford} from '@scure/base';
import {normalizeBase32} from '../api/normalizeBase32';

// Anglers keep tokens on paper, so the format and the derivations must never change.

/** Five bits each. */
const RANDOM_CHARACTER_COUNT = 21;
const CHECK_CHARACTER_COUNT = 3;
const RANDOM_BYTE_COUNT = Math.ceil((RANDOM_CHARACTER_COUNT * 5) / 8);

const appendChecksum = (payload: string): string =>
  payload +
  base32crockford.encode(sha256(payload)).slice(0, CHECK_CHARACTER_COUNT);

/** Returns 24 characters of Crockford's base 32. */
export const generateWithdrawalToken = (): string =>
  appendChecksum(
    base32crockford
      .encode(randomBytes(RANDOM_BYTE_COUNT))
      .slice(0, RANDOM_CHARACTER_COUNT),
  );

/** Returns the token in groups of four. */
export const formatRecoveryCode = (token: string): string =>
  token.replace(/.{4}(?!$)/g, '$&-');

/** Returns the token, or null if its checksum fails. Skips a leading label, as in a pasted copy. */
export const parseRecoveryCode = (text: string): string | null => {
  const token = normalizeBase32(text.slice(text.lastIndexOf(':') + 1));
  const payload = token.slice(0, RANDOM_CHARACTER_COUNT);
  return token === appendChecksum(payload) ? token : null;
};

/** Depends on no account or catch, so that the token alone recovers every secret. */
export const deriveSecret = (token: string, index: number): string =>
  bytesToHex(hmac(sha256, token, `science record ${index}`));

export const hashSecret = (secret: string): string =>
  bytesToHex(sha256(secret));

export const deriveSecretHash = (token: string, index: number): string =>
  hashSecret(deriveSecret(token, index));

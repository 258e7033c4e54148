import {createHash, randomBytes} from 'node:crypto';

/** 256 random bits, safe in a URL. */
export const generateToken = (): string =>
  randomBytes(32).toString('base64url');

/** What the database stores. Unsalted, so it suits only values as random as generateToken's. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

import {createHmac} from 'node:crypto';
import type {Settings} from './settings';

/** An HMAC under SECRET_KEY. The purpose keeps one use's digests from being valid in another. */
export const signText = (
  {SECRET_KEY}: Pick<Settings, 'SECRET_KEY'>,
  purpose: string,
  text: string,
): string =>
  createHmac('sha256', SECRET_KEY)
    .update(`${purpose}\n${text}`)
    .digest('base64url');

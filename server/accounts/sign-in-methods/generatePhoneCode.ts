import {randomInt} from 'node:crypto';
import {PHONE_CODE_LENGTH} from '@tailspan/core/accounts/signInMethods';

export const generatePhoneCode = (): string =>
  String(randomInt(10 ** PHONE_CODE_LENGTH)).padStart(PHONE_CODE_LENGTH, '0');

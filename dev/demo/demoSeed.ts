import type {Account} from '@tailspan/core/accounts/account';
import {v5 as createNameBasedUuid} from 'uuid';
import {RIVER_UTC_OFFSET_MINUTES} from '../replay/riverRoute';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Every id and time derives from the demo account, so that a second run sends the same requests. */
export type DemoSeed = Pick<Account, 'id' | 'createdAt'>;

export const getDemoId = (seed: DemoSeed, recordName: string): string =>
  createNameBasedUuid(recordName, seed.id);

/** Returns the ISO instant of localHour at the river, daysAgo days before the account was created. */
export const getDemoInstant = (
  seed: DemoSeed,
  {daysAgo, localHour}: {daysAgo: number; localHour: number},
): string => {
  const offsetMs = RIVER_UTC_OFFSET_MINUTES * MINUTE_MS;
  const creationDay = Math.floor(
    (Date.parse(seed.createdAt) + offsetMs) / DAY_MS,
  );
  const localTimeMs = (creationDay - daysAgo) * DAY_MS + localHour * HOUR_MS;
  return new Date(localTimeMs - offsetMs).toISOString();
};

import {generateWithdrawalToken} from '@tailspan/core/science/withdrawalToken';
import pLimit from 'p-limit';
import {readSecretList, writeSecretList} from '../../device/secretList';
import type {AccountResources} from '../../session/accountContext';

type TokenOwner = Pick<AccountResources, 'accountId' | 'device'>;

/** Two concurrent writers would lose a token, and with it the means to delete its records. */
const runWithKeychainLock = pLimit(1);

const getKeychainKey = ({accountId}: TokenOwner): string =>
  `withdrawalTokens.${accountId}`;

const readTokens = (owner: TokenOwner): Promise<string[]> =>
  readSecretList(owner.device.keychain, getKeychainKey(owner));

const writeTokens = (owner: TokenOwner, tokens: string[]): Promise<void> =>
  writeSecretList(owner.device.keychain, getKeychainKey(owner), tokens);

/** The first is the active token, which new records use. Rejects if the keychain is unreadable. */
export const listWithdrawalTokens = (owner: TokenOwner): Promise<string[]> =>
  runWithKeychainLock(() => readTokens(owner));

/** Like listWithdrawalTokens, but stores a new token if there is none. */
export const ensureWithdrawalTokens = (owner: TokenOwner): Promise<string[]> =>
  runWithKeychainLock(async () => {
    const tokens = await readTokens(owner);
    if (tokens.length === 0) {
      tokens.push(generateWithdrawalToken());
      await writeTokens(owner, tokens);
    }
    return tokens;
  });

/** Keeps the other tokens, so that their records can still be deleted. */
export const activateWithdrawalToken = (
  owner: TokenOwner,
  token: string,
): Promise<void> =>
  runWithKeychainLock(async () => {
    const tokens = new Set([token, ...(await readTokens(owner))]);
    await writeTokens(owner, [...tokens]);
  });

export const deleteWithdrawalTokens = (owner: TokenOwner): Promise<void> =>
  runWithKeychainLock(() =>
    owner.device.keychain.deleteSecret(getKeychainKey(owner)),
  );

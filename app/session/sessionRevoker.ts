import pLimit from 'p-limit';
import {createApiClient} from '../api/apiClient';
import {toApiFailure} from '../api/apiError';
import {readSecretList, writeSecretList} from '../device/secretList';
import type {DataServices} from './accountContext';

const QUEUE_KEY = 'unrevokedSessionTokens';

/** Revokes signed-out sessions. A token stays in the keychain until the server has answered. */
export const createSessionRevoker = ({apiUrl, keychain}: DataServices) => {
  const runWithKeychainLock = pLimit(1);

  const updateQueue = (getNextTokens: (tokens: string[]) => string[]) =>
    runWithKeychainLock(async () => {
      const tokens = await readSecretList(keychain, QUEUE_KEY);
      await writeSecretList(keychain, QUEUE_KEY, getNextTokens(tokens));
    });

  const revokeSession = async (sessionToken: string): Promise<void> => {
    try {
      await createApiClient(apiUrl, {sessionToken}).delete('/auth/session');
    } catch (error) {
      const {kind} = toApiFailure(error);
      if (kind === 'network' || kind === 'transient') {
        return;
      }
    }
    await updateQueue(tokens => tokens.filter(token => token !== sessionToken));
  };

  /** Runs in the background, because signing out and launching must work offline. */
  const startRevocations = (): void => {
    readSecretList(keychain, QUEUE_KEY)
      .then(tokens => Promise.all(tokens.map(revokeSession)))
      // The keychain is unreadable; the next call tries again.
      .catch(() => {});
  };

  const queueRevocation = async (sessionToken: string): Promise<void> => {
    await updateQueue(tokens => [...tokens, sessionToken]);
    startRevocations();
  };

  return {queueRevocation, startRevocations};
};

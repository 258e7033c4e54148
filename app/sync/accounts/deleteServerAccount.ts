import {toApiFailure} from '../../api/apiError';
import type {AccountResources} from '../../session/accountContext';

const MAX_ATTEMPT_COUNT = 3;

/** How the API answers a repeat: the session is gone, or the account went while the repeat waited. */
const ALREADY_DELETED_CODES = ['unauthenticated', 'not_found'];

/**
 * Resolves once the account is known to be gone from the server, even if a
 * response is lost. `locale` selects the language of the confirmation email.
 */
export const deleteServerAccount = async (
  {client}: AccountResources,
  locale: string,
): Promise<void> => {
  // Proves the session valid, so that a later 401 means a deletion and not an earlier sign-out.
  await client.get('/account');
  const config = {
    headers: {'Accept-Language': locale},
    // Replaces the session's signal, which aborts as soon as a sync gets its 401.
    signal: new AbortController().signal,
  };
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      await client.delete('/account', config);
      return;
    } catch (error) {
      const {kind, code} = toApiFailure(error);
      if (ALREADY_DELETED_CODES.includes(code)) {
        return;
      }
      if (kind === 'refusal' || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
};

import {commitSharingState} from '../../database/tables/science';
import type {AccountResources} from '../../session/accountContext';
import {deleteTokenRecords} from './anonymousRequests';
import {sendPendingWithdrawal, withdrawConsent} from './consentActions';
import {runWithScienceLock} from './scienceLock';
import {listWithdrawalTokens} from './withdrawalTokens';

/**
 * Withdraws consent, so that no queued record follows, and then deletes every
 * record of this phone's tokens. Resolves to their number. It needs a
 * connection; if it rejects, the withdrawal stands and the call can be repeated.
 */
export const deleteSharedRecords = async (
  resources: AccountResources,
): Promise<number> => {
  const {database, device} = resources;
  await withdrawConsent(resources);
  return runWithScienceLock(database, async () => {
    await sendPendingWithdrawal(resources);
    await commitSharingState(database, {isTallyCurrent: false});
    let deletedCount = 0;
    for (const token of await listWithdrawalTokens(resources)) {
      deletedCount += await deleteTokenRecords(device.apiUrl, token);
    }
    await commitSharingState(database, {
      recordCount: 0,
      nextSecretIndex: 0,
      isTallyCurrent: true,
    });
    return deletedCount;
  });
};

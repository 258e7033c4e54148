import {InvalidInputError} from '@tailspan/core/api/parseInput';
import {parseRecoveryCode} from '@tailspan/core/science/withdrawalToken';
import {commitSharingState} from '../../database/tables/science';
import type {AccountResources} from '../../session/accountContext';
import {runWithScienceLock} from './scienceLock';
import {activateWithdrawalToken} from './withdrawalTokens';

/** Works offline. New records use the restored token too, so the code that the angler kept stays complete. */
export const restoreRecoveryCode = async (
  resources: AccountResources,
  recoveryCode: string,
): Promise<void> => {
  const token = parseRecoveryCode(recoveryCode);
  if (token === null) {
    throw new InvalidInputError({recoveryCode: 'invalid_recovery_code'});
  }
  await runWithScienceLock(resources.database, async () => {
    await commitSharingState(resources.database, {isTallyCurrent: false});
    await activateWithdrawalToken(resources, token);
  });
};

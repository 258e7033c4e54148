import {
  commitSharingState,
  fetchSharingState,
  type RecordTally,
} from '../../database/tables/science';
import type {AccountResources} from '../../session/accountContext';
import {findUsedIndexes} from './anonymousRequests';
import {runWithScienceLock} from './scienceLock';
import {listWithdrawalTokens} from './withdrawalTokens';

const countServerRecords = async (
  resources: AccountResources,
): Promise<RecordTally> => {
  const tokens = await listWithdrawalTokens(resources);
  const indexesByToken = await Promise.all(
    tokens.map(token => findUsedIndexes(resources.device.apiUrl, token)),
  );
  const lastActiveIndex = indexesByToken[0]?.at(-1) ?? -1;
  return {
    recordCount: indexesByToken.flat().length,
    nextSecretIndex: lastActiveIndex + 1,
  };
};

/** Asks the server only if the stored tally may be wrong. Needs the science lock. */
export const fetchCurrentTally = async (
  resources: AccountResources,
): Promise<RecordTally> => {
  const state = await fetchSharingState(resources.database);
  if (state.isTallyCurrent) {
    return state;
  }
  const tally = await countServerRecords(resources);
  await commitSharingState(resources.database, {
    ...tally,
    isTallyCurrent: true,
  });
  return tally;
};

export const refreshRecordTally = (
  resources: AccountResources,
): Promise<RecordTally> =>
  runWithScienceLock(resources.database, () => fetchCurrentTally(resources));

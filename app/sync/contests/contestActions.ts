import type {
  ContestDetails,
  ContestSettings,
} from '@tailspan/core/contests/contest';
import type {NewContest} from '@tailspan/core/contests/schemas';
import {contestTable} from '../../database/tables/contests';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {applyContestChanges} from './applyContestChanges';

// These actions need the server's answer, so they bypass the outbox and throw when offline.

const requestAndStoreContest = async (
  {client, database}: AccountResources,
  method: 'POST' | 'PUT',
  url: string,
  data?: object,
): Promise<ContestDetails> => {
  const {data: contest} = await client.request<ContestDetails>({
    method,
    url,
    data,
  });
  await writeBatch(database, batch => contestTable.put(batch, [contest]));
  return contest;
};

const removeStoredContest = (
  {database}: AccountResources,
  contestId: string,
): Promise<void> =>
  writeBatch(database, batch =>
    applyContestChanges(batch, {records: [], deletedIds: [contestId]}),
  );

export const createContest = (
  resources: AccountResources,
  contest: NewContest,
) => requestAndStoreContest(resources, 'POST', '/contests', contest);

export const editContest = (
  resources: AccountResources,
  contestId: string,
  settings: ContestSettings,
) =>
  requestAndStoreContest(resources, 'PUT', `/contests/${contestId}`, settings);

export const replaceInviteCode = (
  resources: AccountResources,
  contestId: string,
) =>
  requestAndStoreContest(
    resources,
    'POST',
    `/contests/${contestId}/invite-code`,
  );

export const joinByInviteCode = (
  resources: AccountResources,
  inviteCode: string,
) => requestAndStoreContest(resources, 'POST', '/contests/join', {inviteCode});

export const joinPublicContest = (
  resources: AccountResources,
  contestId: string,
) =>
  requestAndStoreContest(resources, 'PUT', `/contests/${contestId}/membership`);

export const leaveContest = async (
  resources: AccountResources,
  contestId: string,
): Promise<void> => {
  await resources.client.delete(`/contests/${contestId}/membership`);
  await removeStoredContest(resources, contestId);
};

export const deleteContest = async (
  resources: AccountResources,
  contestId: string,
): Promise<void> => {
  await resources.client.delete(`/contests/${contestId}`);
  await removeStoredContest(resources, contestId);
};

/** Resolves to the name of the CSV file in the device's `Files`. */
export const downloadResults = async (
  {transferClient, directory}: AccountResources,
  contestId: string,
): Promise<string> => {
  const fileName = `${directory}/contests/results.csv`;
  await transferClient.downloadFile(`/contests/${contestId}/results.csv`, {
    fileName,
  });
  return fileName;
};

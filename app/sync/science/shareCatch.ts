import {type Database, Q} from '@nozbe/watermelondb';
import {isGrantedSince} from '@tailspan/core/science/consent';
import type {
  RecordRequest,
  RecordResult,
} from '@tailspan/core/science/recordRequests';
import {deriveRecordValues} from '@tailspan/core/science/scienceRecord';
import {deriveSecretHash} from '@tailspan/core/science/withdrawalToken';
import {hasErrorCode} from '../../api/apiError';
import {findCatch} from '../../database/catches/catchStore';
import {
  candidateTable,
  commitSharingState,
  fetchSharingState,
  getEffectiveConsent,
  updateSharingState,
} from '../../database/tables/science';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {fetchOutboxItems, type OutboxOperation} from '../outbox';
import {fetchCurrentTally} from './recordTally';
import {runWithScienceLock} from './scienceLock';
import {ensureWithdrawalTokens} from './withdrawalTokens';

const MAX_SEQUENCE_ATTEMPTS = 3;

const canShareCatch = async (
  database: Database,
  catchId: string,
): Promise<boolean> => {
  const candidate = await candidateTable.find(database, catchId);
  const fish = await findCatch(database, catchId);
  const consent = getEffectiveConsent(await fetchSharingState(database));
  return (
    candidate !== null &&
    fish !== null &&
    deriveRecordValues(fish) !== null &&
    isGrantedSince(consent, Date.parse(fish.capturedAt))
  );
};

const createRecord = async (
  resources: AccountResources,
  catchId: string,
): Promise<void> => {
  const {database, client} = resources;
  const {recordCount, nextSecretIndex} = await fetchCurrentTally(resources);
  const [token] = await ensureWithdrawalTokens(resources);
  // Checked again after the slow steps, so that a withdrawal made during them counts.
  if (!(await canShareCatch(database, catchId))) {
    return;
  }
  const request: RecordRequest = {
    catchId,
    secretHash: deriveSecretHash(token, nextSecretIndex),
    previousSecretHash:
      nextSecretIndex > 0
        ? deriveSecretHash(token, nextSecretIndex - 1)
        : undefined,
  };
  // Stays false if the response is lost or is a refusal, so the next attempt counts again.
  await commitSharingState(database, {isTallyCurrent: false});
  const {data} = await client.post<RecordResult>('/science-records', request);
  const createdCount = data.isCreated ? 1 : 0;
  await writeBatch(database, async batch => {
    await candidateTable.remove(batch, [catchId]);
    await updateSharingState(batch, {
      recordCount: recordCount + createdCount,
      nextSecretIndex: nextSecretIndex + createdCount,
      isTallyCurrent: true,
    });
  });
};

/** The payload is the catch's id. */
export const shareCatchOperation: OutboxOperation<string> = {
  type: 'science.share',

  send: async (resources, {payload: catchId}) => {
    const {database} = resources;
    if (!(await canShareCatch(database, catchId))) {
      return 'done';
    }
    const unsentChanges = await fetchOutboxItems(
      database,
      Q.where('subject_id', catchId),
    );
    if (unsentChanges.length > 0) {
      return 'wait';
    }
    // Another phone with the same token can take the index, or delete the records before it.
    for (let attempt = 0; attempt < MAX_SEQUENCE_ATTEMPTS; attempt++) {
      try {
        await runWithScienceLock(database, () =>
          createRecord(resources, catchId),
        );
        return 'done';
      } catch (error) {
        if (!hasErrorCode(error, 'secret_out_of_sequence')) {
          throw error;
        }
      }
    }
    return 'wait';
  },
};

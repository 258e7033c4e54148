import {isGrantedSince} from '@tailspan/core/science/consent';
import {deriveRecordValues} from '@tailspan/core/science/scienceRecord';
import {
  candidateTable,
  fetchCandidateIds,
  fetchSharingState,
  getEffectiveConsent,
} from '../../database/tables/science';
import type {Batch} from '../../database/writeBatch';
import {enqueueItem} from '../outbox';
import type {SyncedCatches} from '../syncFeature';
import {shareCatchOperation} from './shareCatch';

/**
 * Only the phone that captured a catch shares it, because no other phone knows
 * whether the angler had withdrawn consent there while offline.
 */
export const queueShareableCatches = async (
  batch: Batch,
  {serverCatches, uploadedIds}: SyncedCatches,
): Promise<void> => {
  const consent = getEffectiveConsent(await fetchSharingState(batch.database));
  const consentedCatches = serverCatches.filter(({capturedAt}) =>
    isGrantedSince(consent, Date.parse(capturedAt)),
  );
  if (consentedCatches.length === 0) {
    return;
  }
  const candidateIds = await fetchCandidateIds(
    batch.database,
    consentedCatches.map(({id}) => id),
  );
  const candidates = consentedCatches.filter(
    ({id}) => uploadedIds.has(id) || candidateIds.has(id),
  );
  await candidateTable.put(
    batch,
    candidates.map(({id}) => ({id})),
  );
  for (const fish of candidates) {
    if (deriveRecordValues(fish) !== null) {
      // A subject of its own, so that a record in backoff blocks no edit of its catch.
      await enqueueItem(
        batch,
        shareCatchOperation,
        `science/${fish.id}`,
        fish.id,
      );
    }
  }
};

import {
  type DeletionRequest,
  type DeletionResult,
  type LookupRequest,
  type LookupResult,
  MAX_SECRETS_PER_REQUEST,
} from '@tailspan/core/science/recordRequests';
import {
  deriveSecret,
  deriveSecretHash,
} from '@tailspan/core/science/withdrawalToken';
import {createApiClient} from '../../api/apiClient';

// These requests list many records at once, so they carry no session that would name their angler.

/** Resolves to the indexes that have a record, in ascending order. Stops at the first batch without one. */
export const findUsedIndexes = async (
  apiUrl: string,
  token: string,
): Promise<number[]> => {
  const client = createApiClient(apiUrl);
  const usedIndexes: number[] = [];
  for (let firstIndex = 0; ; firstIndex += MAX_SECRETS_PER_REQUEST) {
    const indexes = Array.from(
      {length: MAX_SECRETS_PER_REQUEST},
      (_, offset) => firstIndex + offset,
    );
    const secretHashes = indexes.map(index => deriveSecretHash(token, index));
    const request: LookupRequest = {secretHashes};
    const {data} = await client.post<LookupResult>(
      '/science-records/lookup',
      request,
    );
    const usedHashes = new Set(data.usedHashes);
    if (usedHashes.size === 0) {
      return usedIndexes;
    }
    usedIndexes.push(
      ...indexes.filter((_, offset) => usedHashes.has(secretHashes[offset])),
    );
  }
};

/** Resolves to the number of records deleted. */
export const deleteTokenRecords = async (
  apiUrl: string,
  token: string,
): Promise<number> => {
  const client = createApiClient(apiUrl);
  const remainingIndexes = await findUsedIndexes(apiUrl, token);
  let deletedCount = 0;
  while (remainingIndexes.length > 0) {
    // Highest first: an interruption must not leave a gap that ends the next search early.
    const indexes = remainingIndexes.splice(-MAX_SECRETS_PER_REQUEST);
    const request: DeletionRequest = {
      secrets: indexes.map(index => deriveSecret(token, index)),
    };
    const {data} = await client.delete<DeletionResult>('/science-records', {
      data: request,
    });
    deletedCount += data.deletedCount;
  }
  return deletedCount;
};

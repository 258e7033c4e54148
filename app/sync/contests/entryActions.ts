import {type Database, Q} from '@nozbe/watermelondb';
import {needsSpecies} from '@tailspan/core/catches/catchRules';
import {type Entry, getEntryId} from '@tailspan/core/contests/entry';
import {findCatch} from '../../database/catches/catchStore';
import {
  type EntryAction,
  entryTable,
  type LocalEntry,
} from '../../database/tables/contests';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {
  enqueueItem,
  fetchOutboxItems,
  type OutboxItem,
  type OutboxOperation,
} from '../outbox';

/** True once the server has the catch's result, its species and every edit made on this phone. */
const isCatchSettled = async (
  database: Database,
  catchId: string,
): Promise<boolean> => {
  const fish = await findCatch(database, catchId);
  if (
    !fish ||
    fish.status === 'pending' ||
    fish.status === 'measuring' ||
    needsSpecies(fish)
  ) {
    return false;
  }
  const unsentItems = await fetchOutboxItems(
    database,
    Q.where('subject_id', catchId),
  );
  return unsentItems.length === 0;
};

/** Keeps pendingAction if the angler reversed the request while it was in flight. */
const storeAnswer = (
  database: Database,
  {subjectId: entryId, payload: action}: OutboxItem<EntryAction>,
  answer: Partial<Pick<LocalEntry, 'serverEntry' | 'refusal'>>,
): Promise<void> =>
  writeBatch(database, async batch => {
    const entry = await entryTable.find(database, entryId);
    if (entry) {
      const pendingAction =
        entry.pendingAction === action ? null : entry.pendingAction;
      await entryTable.put(batch, [{...entry, ...answer, pendingAction}]);
    }
  });

// The subject is the entry, not the catch: an entry that waits for a species
// must not block the edit that supplies it.
export const entryOperation: OutboxOperation<EntryAction> = {
  type: 'entry.change',

  send: async ({client, database}, item) => {
    const entry = await entryTable.find(database, item.subjectId);
    if (entry?.pendingAction !== item.payload) {
      return 'done';
    }
    const {id, contestId, catchId} = entry;
    const entriesPath = `/contests/${contestId}/entries`;
    if (item.payload === 'withdraw') {
      await client.delete(`${entriesPath}/${id}`);
      await storeAnswer(database, item, {serverEntry: null});
      return 'done';
    }
    if (!(await isCatchSettled(database, catchId))) {
      return 'wait';
    }
    const {data} = await client.post<Entry>(entriesPath, {catchId});
    await storeAnswer(database, item, {serverEntry: data});
    return 'done';
  },

  recordRefusal: ({database}, item, refusal) =>
    storeAnswer(database, item, {refusal}),
};

/** Submits or withdraws an entry, also offline and before the catch is measured. */
export const requestEntryAction = (
  {database}: AccountResources,
  contestId: string,
  catchId: string,
  action: EntryAction,
): Promise<void> =>
  writeBatch(database, async batch => {
    const id = getEntryId(contestId, catchId);
    const serverEntry =
      (await entryTable.find(database, id))?.serverEntry ?? null;
    await entryTable.put(batch, [
      {
        id,
        contestId,
        catchId,
        serverEntry,
        pendingAction: action,
        refusal: null,
      },
    ]);
    await enqueueItem(batch, entryOperation, id, action);
  });

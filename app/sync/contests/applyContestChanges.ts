import {Q} from '@nozbe/watermelondb';
import type {Contest} from '@tailspan/core/contests/contest';
import type {Entry} from '@tailspan/core/contests/entry';
import {contestTable, entryTable} from '../../database/tables/contests';
import type {Batch} from '../../database/writeBatch';
import type {RecordChanges} from '../syncFeature';

export const removeEntries = async (
  batch: Batch,
  column: 'catch_id' | 'contest_id',
  ids: string[],
): Promise<void> => {
  const entries = await entryTable.query(
    batch.database,
    Q.where(column, Q.oneOf(ids)),
  );
  await entryTable.remove(
    batch,
    entries.map(({id}) => id),
  );
};

export const applyContestChanges = async (
  batch: Batch,
  {records, deletedIds}: RecordChanges<Contest>,
): Promise<void> => {
  await contestTable.put(batch, records);
  await contestTable.remove(batch, deletedIds);
  await removeEntries(batch, 'contest_id', deletedIds);
};

/** A download never cancels a request that is still in the outbox. */
export const applyEntryChanges = async (
  batch: Batch,
  {records, deletedIds}: RecordChanges<Entry>,
): Promise<void> => {
  const changedIds = [...records.map(({id}) => id), ...deletedIds];
  const localEntries = await entryTable.query(
    batch.database,
    Q.where('id', Q.oneOf(changedIds)),
  );
  await entryTable.put(batch, [
    ...records.map(serverEntry => ({
      id: serverEntry.id,
      contestId: serverEntry.contestId,
      catchId: serverEntry.catchId,
      pendingAction: null,
      refusal: null,
      ...localEntries.find(({id}) => id === serverEntry.id),
      serverEntry,
    })),
    ...localEntries
      .filter(({id}) => deletedIds.includes(id))
      .map(localEntry => ({...localEntry, serverEntry: null})),
  ]);
};

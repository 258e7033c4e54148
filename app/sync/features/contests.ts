import {
  applyContestChanges,
  applyEntryChanges,
  removeEntries,
} from '../contests/applyContestChanges';
import {entryOperation} from '../contests/entryActions';
import type {SyncFeature} from '../syncFeature';

export const contestsFeature: SyncFeature = {
  operations: [entryOperation],
  changeAppliers: {contest: applyContestChanges, entry: applyEntryChanges},
  afterCatchesDeleted: (batch, catchIds) =>
    removeEntries(batch, 'catch_id', catchIds),
};

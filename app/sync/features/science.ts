import {candidateTable} from '../../database/tables/science';
import {
  applyConsentChanges,
  withdrawConsentOperation,
} from '../science/consentActions';
import {queueShareableCatches} from '../science/queueShareableCatches';
import {shareCatchOperation} from '../science/shareCatch';
import type {SyncFeature} from '../syncFeature';

export const scienceFeature: SyncFeature = {
  operations: [withdrawConsentOperation, shareCatchOperation],
  changeAppliers: {consent: applyConsentChanges},
  afterCatchesSynced: queueShareableCatches,
  afterCatchesDeleted: candidateTable.remove,
};

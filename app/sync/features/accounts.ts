import type {SyncFeature} from '../syncFeature';

export const accountsFeature: SyncFeature = {};

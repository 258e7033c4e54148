import type {SyncFeature} from '../syncFeature';

export const contestsFeature: SyncFeature = {};

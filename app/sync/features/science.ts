import type {SyncFeature} from '../syncFeature';

export const scienceFeature: SyncFeature = {};

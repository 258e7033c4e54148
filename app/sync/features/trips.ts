import type {SyncFeature} from '../syncFeature';

export const tripsFeature: SyncFeature = {};

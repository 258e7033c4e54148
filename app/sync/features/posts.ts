import type {SyncFeature} from '../syncFeature';

export const postsFeature: SyncFeature = {};

import {accountsFeature} from './features/accounts';
import {catchesFeature} from './features/catches';
import {contestsFeature} from './features/contests';
import {productsFeature} from './features/products';
import {scienceFeature} from './features/science';
import {tripsFeature} from './features/trips';
import type {SyncFeature} from './syncFeature';

/** The changes of a downloaded page are applied in this order. */
export const syncFeatures: SyncFeature[] = [
  accountsFeature,
  scienceFeature,
  productsFeature,
  catchesFeature,
  tripsFeature,
  contestsFeature,
];

import type {CatchSummary} from '../../database/catches/localCatch';
import {useCatchSummaries} from '../../session/queryHooks';

const NO_CATCHES: CatchSummary[] = [];

export const useTripCatches = (tripId: string): CatchSummary[] =>
  useCatchSummaries({tripId}).data ?? NO_CATCHES;

import type {CatchSummary} from '../../database/catches/localCatch';
import {useCatchSummaries} from '../../session/hooks';

const NO_CATCHES: CatchSummary[] = [];

export const useTripCatches = (tripId: string): CatchSummary[] =>
  useCatchSummaries({tripId}).data ?? NO_CATCHES;

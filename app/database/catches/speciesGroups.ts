import type {CatchSummary} from './localCatch';

export interface SpeciesGroup {
  speciesCode: string;
  catchCount: number;
  bestCatch: CatchSummary;
}

/** Orders the longer catch first, and the earlier of two equally long ones. */
const compareCatches = (left: CatchSummary, right: CatchSummary): number =>
  (right.lengthMm ?? 0) - (left.lengthMm ?? 0) ||
  Date.parse(left.capturedAt) - Date.parse(right.capturedAt);

/** Groups the measured catches that have a species. The group with the longest catch is first. */
export const groupBySpecies = (catches: CatchSummary[]): SpeciesGroup[] => {
  const groups = new Map<string, SpeciesGroup>();
  for (const summary of catches) {
    const {speciesCode, status} = summary;
    if (speciesCode === null || status !== 'measured') {
      continue;
    }
    const group = groups.get(speciesCode) ?? {
      speciesCode,
      catchCount: 0,
      bestCatch: summary,
    };
    group.catchCount += 1;
    if (compareCatches(summary, group.bestCatch) < 0) {
      group.bestCatch = summary;
    }
    groups.set(speciesCode, group);
  }
  return [...groups.values()].sort((left, right) =>
    compareCatches(left.bestCatch, right.bestCatch),
  );
};

import {sumScores} from './scoring';

export interface ScoredEntry {
  id: string;
  score: number;
  capturedAtMs: number;
}

/** What decides an angler's rank. */
export interface Standing {
  anglerId: string;
  score: number;
  bestScore: number;
  bestCapturedAtMs: number;
  countedEntryCount: number;
}

// Ids break the last ties, so that every process produces the same order.
const compareIds = (left: string, right: string): number =>
  Number(left > right) - Number(left < right);

const compareEntries = (left: ScoredEntry, right: ScoredEntry): number =>
  right.score - left.score ||
  left.capturedAtMs - right.capturedAtMs ||
  compareIds(left.id, right.id);

const compareStandings = (left: Standing, right: Standing): number =>
  right.score - left.score ||
  right.bestScore - left.bestScore ||
  left.bestCapturedAtMs - right.bestCapturedAtMs ||
  compareIds(left.anglerId, right.anglerId);

/** Returns the best maxCounted of one angler's entries, best first. */
export const selectCountedEntries = <TEntry extends ScoredEntry>(
  entries: TEntry[],
  maxCounted: number,
): TEntry[] => [...entries].sort(compareEntries).slice(0, maxCounted);

/** countedEntries is a non-empty result of selectCountedEntries. */
export const calculateStanding = (
  anglerId: string,
  countedEntries: ScoredEntry[],
): Standing => ({
  anglerId,
  score: sumScores(countedEntries.map(entry => entry.score)),
  bestScore: countedEntries[0].score,
  bestCapturedAtMs: countedEntries[0].capturedAtMs,
  countedEntryCount: countedEntries.length,
});

/** Orders by total, then by the best single fish, then by that fish's earlier capture. */
export const rankStandings = <TStanding extends Standing>(
  standings: TStanding[],
): TStanding[] => [...standings].sort(compareStandings);

/** Ranks a whole contest from its entries; rejected entries must be left out. */
export const rankEntries = <TEntry extends ScoredEntry & {anglerId: string}>(
  entries: TEntry[],
  maxCounted: number,
): Array<Standing & {countedEntries: TEntry[]}> => {
  const entriesByAngler = new Map<string, TEntry[]>();
  for (const entry of entries) {
    const anglerEntries = entriesByAngler.get(entry.anglerId) ?? [];
    anglerEntries.push(entry);
    entriesByAngler.set(entry.anglerId, anglerEntries);
  }
  return rankStandings(
    [...entriesByAngler].map(([anglerId, anglerEntries]) => {
      const countedEntries = selectCountedEntries(anglerEntries, maxCounted);
      return {...calculateStanding(anglerId, countedEntries), countedEntries};
    }),
  );
};

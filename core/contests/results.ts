import type {ContestSettings} from './contest';
import {rankEntries, type ScoredEntry} from './ranking';

export interface ResultEntry extends ScoredEntry {
  anglerId: string;
  displayName: string;
  speciesName: string | null;
  lengthMm: number;
}

type ResultCell = string | number | null;

const getEntryCells = (entry: ResultEntry | undefined): ResultCell[] =>
  entry
    ? [entry.speciesName ?? 'Unknown', entry.lengthMm, entry.score]
    : [null, null, null];

/** Returns one row for each ranked angler, with their counted fish from best to worst. */
export const createResultsTable = (
  {scoring, maxCounted}: Pick<ContestSettings, 'scoring' | 'maxCounted'>,
  entries: ResultEntry[],
): {columns: string[]; rows: ResultCell[][]} => {
  const scoreColumn = scoring === 'length' ? 'score_mm' : 'score_percent';
  const fishIndexes = Array.from({length: maxCounted}, (_, index) => index);
  return {
    columns: [
      'rank',
      'angler',
      scoreColumn,
      ...fishIndexes.flatMap(index =>
        ['species', 'length_mm', scoreColumn].map(
          name => `fish_${index + 1}_${name}`,
        ),
      ),
    ],
    rows: rankEntries(entries, maxCounted).map(
      ({score, countedEntries}, rankIndex) => [
        rankIndex + 1,
        countedEntries[0].displayName,
        score,
        ...fishIndexes.flatMap(index => getEntryCells(countedEntries[index])),
      ],
    ),
  };
};

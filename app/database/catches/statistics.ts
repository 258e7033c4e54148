import {type Database, Q} from '@nozbe/watermelondb';
import {calculateScore} from '@tailspan/core/contests/scoring';
import type {Species} from '@tailspan/core/species/species';
import type {Observable} from 'rxjs';
import {observeTables} from '../observeTables';
import {catchSummaryTable} from '../tables/catches';
import {fetchSpeciesByCode, speciesTable} from '../tables/species';
import {getCaptureLocalTime} from './captureTime';
import {LONGEST_FIRST} from './catchQueries';
import type {CatchSummary} from './localCatch';

export interface SpeciesBest {
  speciesCode: string;
  catchCount: number;
  bestCatch: CatchSummary;
  /** Null for a species without a record length. */
  percentOfRecord: number | null;
}

/** Covers measured catches. Months and hours are local to the place of capture. */
export interface Statistics {
  catchCount: number;
  /** Longest first. */
  speciesBests: SpeciesBest[];
  /** Twelve counts over all years; index 0 is January. */
  countsByMonth: number[];
  /** Twenty-four counts; index 0 is the hour after midnight. */
  countsByHour: number[];
}

const getSpeciesBests = (
  catchesLongestFirst: CatchSummary[],
  speciesByCode: Map<string, Species>,
): SpeciesBest[] => {
  const bestsByCode = new Map<string, SpeciesBest>();
  for (const summary of catchesLongestFirst) {
    const {speciesCode, lengthMm} = summary;
    if (speciesCode === null || lengthMm === null) {
      continue;
    }
    const best = bestsByCode.get(speciesCode);
    if (best) {
      best.catchCount += 1;
      continue;
    }
    const recordLengthMm = speciesByCode.get(speciesCode)?.recordLengthMm;
    bestsByCode.set(speciesCode, {
      speciesCode,
      catchCount: 1,
      bestCatch: summary,
      percentOfRecord: recordLengthMm
        ? calculateScore('percentRecord', lengthMm, recordLengthMm)
        : null,
    });
  }
  return [...bestsByCode.values()];
};

export const fetchStatistics = async (
  database: Database,
): Promise<Statistics> => {
  const catches = await catchSummaryTable.query(
    database,
    Q.where('status', 'measured'),
    ...LONGEST_FIRST,
  );
  const countsByMonth = new Array<number>(12).fill(0);
  const countsByHour = new Array<number>(24).fill(0);
  for (const localTime of catches.map(getCaptureLocalTime)) {
    countsByMonth[localTime.getUTCMonth()] += 1;
    countsByHour[localTime.getUTCHours()] += 1;
  }
  return {
    catchCount: catches.length,
    speciesBests: getSpeciesBests(catches, await fetchSpeciesByCode(database)),
    countsByMonth,
    countsByHour,
  };
};

export const observeStatistics = (database: Database): Observable<Statistics> =>
  observeTables(database, [catchSummaryTable, speciesTable], () =>
    fetchStatistics(database),
  );

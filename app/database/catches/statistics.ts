import {type Database, Q} from '@nozbe/watermelondb';
import {getCaptureLocalTime} from '@tailspan/core/catches/captureTime';
import {calculateScore} from '@tailspan/core/contests/scoring';
import type {Species} from '@tailspan/core/species/species';
import type {Observable} from 'rxjs';
import {observeTables} from '../observeTables';
import {catchSummaryTable} from '../tables/catches';
import {fetchSpeciesByCode, speciesTable} from '../tables/species';
import type {CatchSummary} from './localCatch';
import {groupBySpecies, type SpeciesGroup} from './speciesGroups';

export interface SpeciesBest extends SpeciesGroup {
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

const getPercentOfRecord = (
  {lengthMm}: CatchSummary,
  species?: Species,
): number | null =>
  lengthMm && species?.recordLengthMm
    ? calculateScore('percentRecord', lengthMm, species.recordLengthMm)
    : null;

export const fetchStatistics = async (
  database: Database,
): Promise<Statistics> => {
  const catches = await catchSummaryTable.query(
    database,
    Q.where('status', 'measured'),
  );
  const speciesByCode = await fetchSpeciesByCode(database);
  const countsByMonth = new Array<number>(12).fill(0);
  const countsByHour = new Array<number>(24).fill(0);
  for (const localTime of catches.map(getCaptureLocalTime)) {
    countsByMonth[localTime.getUTCMonth()] += 1;
    countsByHour[localTime.getUTCHours()] += 1;
  }
  return {
    catchCount: catches.length,
    speciesBests: groupBySpecies(catches).map(group => ({
      ...group,
      percentOfRecord: getPercentOfRecord(
        group.bestCatch,
        speciesByCode.get(group.speciesCode),
      ),
    })),
    countsByMonth,
    countsByHour,
  };
};

export const observeStatistics = (database: Database): Observable<Statistics> =>
  observeTables(database, [catchSummaryTable, speciesTable], () =>
    fetchStatistics(database),
  );

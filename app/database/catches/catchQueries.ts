import {type Database, Q} from '@nozbe/watermelondb';
import type {CatchStatus} from '@tailspan/core/catches/catch';
import {distinctUntilChanged, type Observable} from 'rxjs';
import {hasSameItems, observeTables} from '../observeTables';
import {catchSummaryTable} from '../tables/catches';
import {type CatchFilter, getFilterClauses} from './catchFilter';
import type {CatchSummary} from './localCatch';
import {groupBySpecies, type SpeciesGroup} from './speciesGroups';

export interface JournalPage {
  /** Newest first. */
  catches: CatchSummary[];
  /** The listed catches that are the longest of their species in the whole journal. */
  personalBestIds: ReadonlySet<string>;
  hasMore: boolean;
}

export const NEWEST_FIRST = Q.sortBy('captured_at', Q.desc);

/** Of two equally long catches, the earlier one is the better. */
const hasBetterCatch = async (
  database: Database,
  {speciesCode, bestCatch}: SpeciesGroup,
): Promise<boolean> => {
  const lengthMm = bestCatch.lengthMm ?? 0;
  const betterCatches = await catchSummaryTable.query(
    database,
    Q.where('species_code', speciesCode),
    Q.where('length_mm', Q.gte(lengthMm)),
    Q.or(
      Q.where('length_mm', Q.gt(lengthMm)),
      Q.where('captured_at', Q.lt(Date.parse(bestCatch.capturedAt))),
    ),
    Q.take(1),
  );
  return betterCatches.length > 0;
};

// Looking for one better catch needs no sort, and usually ends after a few rows.
const fetchPersonalBestIds = async (
  database: Database,
  catches: CatchSummary[],
): Promise<Set<string>> => {
  const ids = await Promise.all(
    groupBySpecies(catches).map(async group =>
      (await hasBetterCatch(database, group)) ? [] : [group.bestCatch.id],
    ),
  );
  return new Set(ids.flat());
};

/** Reads the newest `limit` catches that match `filter`. */
export const fetchJournalPage = async (
  database: Database,
  filter: CatchFilter,
  limit: number,
): Promise<JournalPage> => {
  const summaries = await catchSummaryTable.query(
    database,
    ...getFilterClauses(filter),
    NEWEST_FIRST,
    Q.take(limit + 1),
  );
  const catches = summaries.slice(0, limit);
  return {
    catches,
    personalBestIds: await fetchPersonalBestIds(database, catches),
    hasMore: summaries.length > limit,
  };
};

const isSamePage = (left: JournalPage, right: JournalPage): boolean =>
  left.hasMore === right.hasMore &&
  hasSameItems(left.catches, right.catches) &&
  hasSameItems([...left.personalBestIds], [...right.personalBestIds]);

export const observeJournalPage = (
  database: Database,
  filter: CatchFilter,
  limit: number,
): Observable<JournalPage> =>
  observeTables(database, [catchSummaryTable], () =>
    fetchJournalPage(database, filter, limit),
  ).pipe(distinctUntilChanged(isSamePage));

/** Reads every catch that matches `filter`, newest first. */
export const fetchCatchSummaries = (
  database: Database,
  filter: CatchFilter = {},
): Promise<CatchSummary[]> =>
  catchSummaryTable.query(database, ...getFilterClauses(filter), NEWEST_FIRST);

export const observeCatchSummaries = (
  database: Database,
  filter: CatchFilter = {},
): Observable<CatchSummary[]> =>
  catchSummaryTable.observe(
    database,
    ...getFilterClauses(filter),
    NEWEST_FIRST,
  );

export const countCatchesByStatus = (
  database: Database,
  status: CatchStatus,
): Promise<number> =>
  catchSummaryTable.count(database, Q.where('status', status));

/** Emits the number of catches that exist only on this phone. */
export const observeUnsentCatchCount = (
  database: Database,
): Observable<number> =>
  observeTables(database, [catchSummaryTable], () =>
    countCatchesByStatus(database, 'pending'),
  ).pipe(distinctUntilChanged());

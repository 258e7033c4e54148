import {type Database, Q} from '@nozbe/watermelondb';
import type {CatchStatus} from '@tailspan/core/catches/catch';
import {distinctUntilChanged, type Observable} from 'rxjs';
import {hasSameItems, observeTables} from '../observeTables';
import {catchSummaryTable} from '../tables/catches';
import {type CatchFilter, getFilterClauses} from './catchFilter';
import type {CatchSummary} from './localCatch';

export interface JournalPage {
  /** Newest first. */
  catches: CatchSummary[];
  /** The longest catch of each listed species, in the whole journal. */
  personalBestIds: ReadonlySet<string>;
  hasMore: boolean;
}

export const NEWEST_FIRST = Q.sortBy('captured_at', Q.desc);

/** Of two equally long catches, the earlier one comes first. */
export const LONGEST_FIRST = [
  Q.sortBy('length_mm', Q.desc),
  Q.sortBy('captured_at', Q.asc),
];

const fetchPersonalBestIds = async (
  database: Database,
  catches: CatchSummary[],
): Promise<Set<string>> => {
  const speciesCodes = new Set(catches.flatMap(fish => fish.speciesCode ?? []));
  const personalBests = await Promise.all(
    [...speciesCodes].map(speciesCode =>
      catchSummaryTable.query(
        database,
        Q.where('species_code', speciesCode),
        Q.where('status', 'measured'),
        ...LONGEST_FIRST,
        Q.take(1),
      ),
    ),
  );
  return new Set(personalBests.flat().map(({id}) => id));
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

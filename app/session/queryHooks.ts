import type {Database} from '@nozbe/watermelondb';
import {useCallback, useEffect, useMemo, useState} from 'react';
import type {Observable} from 'rxjs';
import type {CatchFilter} from '../database/catches/catchFilter';
import {
  observeCatchSummaries,
  observeJournalPage,
  observeUnsentCatchCount,
} from '../database/catches/catchQueries';
import {observeCatch} from '../database/catches/catchStore';
import {observeStatistics} from '../database/catches/statistics';
import {ownAccountTable} from '../database/tables/ownAccount';
import {observeProducts} from '../database/tables/products';
import {observeSpecies} from '../database/tables/species';
import {useAccountContext} from './hooks';
import {useObservable} from './useObservable';

const JOURNAL_PAGE_SIZE = 40;

/** Subscribes to a query of the account's database; `observeQuery` must be stable. */
export const useDatabaseQuery = <TData>(
  observeQuery: (database: Database) => Observable<TData>,
  options?: {keepPreviousData: boolean},
) => {
  const {database} = useAccountContext();
  const source = useMemo(
    () => observeQuery(database),
    [observeQuery, database],
  );
  return useObservable(source, options);
};

/** Returns the same object for as long as `filter` has the same contents. */
const useStableFilter = (filter: CatchFilter): CatchFilter => {
  const serializedFilter = JSON.stringify(filter);
  return useMemo(() => JSON.parse(serializedFilter), [serializedFilter]);
};

export const useAccount = () => {
  const {accountId} = useAccountContext();
  return useDatabaseQuery(
    useCallback(
      (database: Database) => ownAccountTable.observeById(database, accountId),
      [accountId],
    ),
  );
};

/** Newest first. */
export const useProducts = () => useDatabaseQuery(observeProducts);

export const useSpecies = () => useDatabaseQuery(observeSpecies);

export const useStatistics = () => useDatabaseQuery(observeStatistics);

export const useUnsentCatchCount = () =>
  useDatabaseQuery(observeUnsentCatchCount);

/** `data` is null once the catch is deleted. A picture that is not on disk is downloaded next. */
export const useCatch = (catchId: string) => {
  const {sync} = useAccountContext();
  const result = useDatabaseQuery(
    useCallback(
      (database: Database) => observeCatch(database, catchId),
      [catchId],
    ),
  );
  const isPictureMissing =
    result.data?.status === 'measured' && result.data.pictureFileName === null;

  useEffect(() => {
    if (isPictureMissing) {
      sync.prioritizePicture(catchId);
    }
  }, [sync, catchId, isPictureMissing]);

  return result;
};

/** Reads every matching catch, newest first. For a list, use `useJournal`. */
export const useCatchSummaries = (filter: CatchFilter = {}) => {
  const stableFilter = useStableFilter(filter);
  return useDatabaseQuery(
    useCallback(
      (database: Database) => observeCatchSummaries(database, stableFilter),
      [stableFilter],
    ),
    {keepPreviousData: true},
  );
};

/** Reads matching catches a page at a time. A changed `filter` starts again at the first page. */
export const useJournal = (filter: CatchFilter = {}) => {
  const stableFilter = useStableFilter(filter);
  const [paging, setPaging] = useState<{filter: CatchFilter; limit: number}>();
  const limit =
    paging?.filter === stableFilter ? paging.limit : JOURNAL_PAGE_SIZE;
  const result = useDatabaseQuery(
    useCallback(
      (database: Database) => observeJournalPage(database, stableFilter, limit),
      [stableFilter, limit],
    ),
    {keepPreviousData: true},
  );
  const canLoadMore =
    result.data?.hasMore === true && result.data.catches.length === limit;

  const loadMore = useCallback(() => {
    if (canLoadMore) {
      setPaging({filter: stableFilter, limit: limit + JOURNAL_PAGE_SIZE});
    }
  }, [canLoadMore, stableFilter, limit]);

  return {...result, loadMore};
};

import type {Database} from '@nozbe/watermelondb';
import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {NEVER} from 'rxjs';
import {observeCatchSummaries} from '../../database/catches/catchQueries';
import {useDatabaseQuery} from '../../session/queryHooks';
import type {JournalFilter} from '../../store/journalFilter';

/** Reads only while the Map is on screen, so that a capture never waits for reclustering. */
export const useMapCatches = (filter: JournalFilter) => {
  const isFocused = useIsFocused();
  return useDatabaseQuery(
    useCallback(
      (database: Database) =>
        isFocused ? observeCatchSummaries(database, filter) : NEVER,
      [isFocused, filter],
    ),
    {keepPreviousData: true},
  );
};

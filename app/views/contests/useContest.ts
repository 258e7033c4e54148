import type {Database} from '@nozbe/watermelondb';
import type {Contest} from '@tailspan/core/contests/contest';
import {useCallback} from 'react';
import {contestsApi} from '../../api/contestsApi';
import {contestTable} from '../../database/tables/contests';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {useDatabaseQuery} from '../../session/queryHooks';

/** Reads a contest from the server. Until that answers, `contest` is this phone's copy, if any. */
export const useContest = (contestId: string) => {
  const {
    data: details,
    error,
    refetch,
  } = contestsApi.useGetContestQuery(contestId);
  useRefetchWhenVisible(refetch);
  const {data: storedContest} = useDatabaseQuery(
    useCallback(
      (database: Database) => contestTable.observeById(database, contestId),
      [contestId],
    ),
  );
  const contest: Contest | null = details ?? storedContest ?? null;
  return {contest, details, error, refetch};
};

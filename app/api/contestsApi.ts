import type {Page} from '@tailspan/core/api/paging';
import type {
  ContestDetails,
  ContestMember,
} from '@tailspan/core/contests/contest';
import type {FlaggedEntry} from '@tailspan/core/contests/entry';
import type {
  CountedEntries,
  Leaderboard,
} from '@tailspan/core/contests/leaderboard';
import type {Rejection} from '@tailspan/core/contests/schemas';
import {baseApi} from './baseApi';
import {infiniteQueryOptions} from './pagedQueryOptions';

interface AnglerReference {
  contestId: string;
  anglerId: string;
}

export interface EntryReference {
  contestId: string;
  entryId: string;
}

export const contestsApi = baseApi
  .enhanceEndpoints({addTagTypes: ['ContestEntries', 'ContestMembers']})
  .injectEndpoints({
    endpoints: build => ({
      getContest: build.query<ContestDetails, string>({
        query: contestId => ({url: `/contests/${contestId}`}),
      }),

      listPublicContests: build.infiniteQuery<
        Page<ContestDetails>,
        {search: string},
        string
      >({
        infiniteQueryOptions,
        query: ({queryArg: {search}, pageParam: cursor}) => ({
          url: '/contests/public',
          params: {search, cursor},
        }),
      }),

      getLeaderboard: build.infiniteQuery<Leaderboard, string, string>({
        infiniteQueryOptions,
        query: ({queryArg: contestId, pageParam: cursor}) => ({
          url: `/contests/${contestId}/leaderboard`,
          params: {cursor},
        }),
      }),

      getCountedEntries: build.query<CountedEntries, AnglerReference>({
        query: ({contestId, anglerId}) => ({
          url: `/contests/${contestId}/leaderboard/${anglerId}`,
        }),
        providesTags: ['ContestEntries'],
      }),

      listFlaggedEntries: build.infiniteQuery<
        Page<FlaggedEntry>,
        string,
        string
      >({
        infiniteQueryOptions,
        query: ({queryArg: contestId, pageParam: cursor}) => ({
          url: `/contests/${contestId}/entries/flagged`,
          params: {cursor},
        }),
        providesTags: ['ContestEntries'],
      }),

      approveEntry: build.mutation<void, EntryReference>({
        query: ({contestId, entryId}) => ({
          method: 'POST',
          url: `/contests/${contestId}/entries/${entryId}/approval`,
        }),
        invalidatesTags: ['ContestEntries'],
      }),

      rejectEntry: build.mutation<void, EntryReference & Rejection>({
        query: ({contestId, entryId, reason}) => ({
          method: 'POST',
          url: `/contests/${contestId}/entries/${entryId}/rejection`,
          data: {reason},
        }),
        invalidatesTags: ['ContestEntries'],
      }),

      listContestMembers: build.infiniteQuery<
        Page<ContestMember>,
        {contestId: string; search: string},
        string
      >({
        infiniteQueryOptions,
        query: ({queryArg: {contestId, search}, pageParam: cursor}) => ({
          url: `/contests/${contestId}/members`,
          params: {search, cursor},
        }),
        providesTags: ['ContestMembers'],
      }),

      removeContestMember: build.mutation<void, AnglerReference>({
        query: ({contestId, anglerId}) => ({
          method: 'DELETE',
          url: `/contests/${contestId}/members/${anglerId}`,
        }),
        invalidatesTags: ['ContestMembers'],
      }),
    }),
  });

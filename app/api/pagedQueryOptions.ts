import type {Page} from '@tailspan/core/api/paging';

/** Pages an RTK infinite query by the API's cursor. */
export const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: ({nextCursor}: Page<unknown>) => nextCursor,
};

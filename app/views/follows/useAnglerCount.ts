import type {RelationshipList} from '@tailspan/core/posts/relationship';
import {postsApi} from '../../api/postsApi';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';

/** Returns the length of the list, or 0 until it has loaded. */
export const useAnglerCount = (list: RelationshipList): number => {
  const {data, refetch} = postsApi.useListRelatedAnglersInfiniteQuery(list);
  useRefetchWhenVisible(refetch);
  return data?.pages[0].totalCount ?? 0;
};

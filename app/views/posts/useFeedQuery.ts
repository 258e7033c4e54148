import type {Post} from '@tailspan/core/posts/post';
import {useMemo} from 'react';
import {postsApi} from '../../api/postsApi';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {useDeletedCatchIds} from './useDeletedCatchIds';

const removeCatches = (posts: Post[], catchIds: ReadonlySet<string>): Post[] =>
  posts
    .map(post => ({
      ...post,
      catches: post.catches.filter(({id}) => !catchIds.has(id)),
    }))
    .filter(({catches}) => catches.length > 0);

/** The feed without the catches deleted on this phone. Its refetch also reloads the follow requests above it. */
export const useFeedQuery = () => {
  const feedQuery = postsApi.useGetFeedInfiniteQuery();
  useRefetchWhenVisible(feedQuery.refetch);
  const requestsQuery = postsApi.useListRelatedAnglersInfiniteQuery('requests');
  const deletedCatchIds = useDeletedCatchIds();
  const pages = feedQuery.data?.pages;

  const data = useMemo(
    () =>
      pages && {
        pages: pages.map(page => ({
          ...page,
          items: removeCatches(page.items, deletedCatchIds),
        })),
      },
    [pages, deletedCatchIds],
  );
  const refetch = () =>
    Promise.all([feedQuery.refetch(), requestsQuery.refetch()]);

  return {...feedQuery, data, refetch};
};

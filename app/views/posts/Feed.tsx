import type {Post} from '@tailspan/core/posts/post';
import {type ReactElement, useCallback, useState} from 'react';
import type {ViewToken} from 'react-native';
import {PagedList} from '../../components/PagedList';
import {useIsScreenVisible} from '../../helpers/useIsScreenVisible';
import {RequestsRow} from '../follows/RequestsRow';
import {PostItem} from './PostItem';
import {useFeedQuery} from './useFeedQuery';
import {useIsMotionReduced} from './useIsMotionReduced';

const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 30};

const getPostId = ({id}: Post) => id;

interface FeedProps {
  emptyState: ReactElement;
}

export const Feed = ({emptyState}: FeedProps) => {
  const query = useFeedQuery();
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useIsMotionReduced();
  const [viewablePostIds, setViewablePostIds] = useState<string[]>([]);

  const handleViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: ViewToken[]}) =>
      setViewablePostIds(viewableItems.map(({key}) => key)),
    [],
  );

  const renderPost = (post: Post) => (
    <PostItem
      post={post}
      isInView={isScreenVisible && viewablePostIds.includes(post.id)}
      isMotionReduced={isMotionReduced}
    />
  );

  return (
    <PagedList
      query={query}
      getKey={getPostId}
      renderItem={renderPost}
      initialItemCount={2}
      header={<RequestsRow />}
      emptyState={emptyState}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
    />
  );
};

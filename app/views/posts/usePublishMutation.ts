import {postsApi} from '../../api/postsApi';

/** Shares one result between the editor, which publishes, and the feed, which shows the new post. */
export const usePublishMutation = () =>
  postsApi.usePublishPostMutation({fixedCacheKey: 'publishPost'});

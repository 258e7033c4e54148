import type {Page} from '@tailspan/core/api/paging';
import {
  FEED_PAGE_SIZE,
  type NewPost,
  type Post,
  type PostedCatchDetails,
} from '@tailspan/core/posts/post';
import type {
  RelatedAnglerPage,
  Relationship,
  RelationshipList,
} from '@tailspan/core/posts/relationship';
import type {NewReport} from '@tailspan/core/posts/report';
import {baseApi} from './baseApi';
import {infiniteQueryOptions} from './pagedQueryOptions';

const RELATIONSHIP_ROUTES = {
  follow: {method: 'PUT', path: '/following'},
  cancelRequest: {method: 'DELETE', path: '/following'},
  unfollow: {method: 'DELETE', path: '/following'},
  accept: {method: 'PUT', path: '/followers'},
  decline: {method: 'DELETE', path: '/followers'},
  removeFollower: {method: 'DELETE', path: '/followers'},
  block: {method: 'PUT', path: '/blocks'},
  unblock: {method: 'DELETE', path: '/blocks'},
};

export type RelationshipAction = keyof typeof RELATIONSHIP_ROUTES;

export interface PostedCatchReference {
  postId: string;
  catchId: string;
}

export const postsApi = baseApi
  .enhanceEndpoints({addTagTypes: ['Feed', 'Relationships']})
  .injectEndpoints({
    endpoints: build => ({
      getFeed: build.infiniteQuery<Page<Post>, void, string>({
        infiniteQueryOptions,
        query: ({pageParam: cursor}) => ({
          url: '/posts',
          params: {cursor, limit: FEED_PAGE_SIZE},
        }),
        providesTags: ['Feed'],
      }),

      getPostedCatch: build.query<PostedCatchDetails, PostedCatchReference>({
        query: ({postId, catchId}) => ({
          url: `/posts/${postId}/catches/${catchId}`,
        }),
        // The author can withdraw access at any time.
        keepUnusedDataFor: 0,
      }),

      publishPost: build.mutation<Post, NewPost>({
        query: data => ({method: 'POST', url: '/posts', data}),
        invalidatesTags: ['Feed'],
      }),

      deletePost: build.mutation<void, string>({
        query: postId => ({method: 'DELETE', url: `/posts/${postId}`}),
        invalidatesTags: ['Feed'],
      }),

      getRelationship: build.query<Relationship, string>({
        query: anglerId => ({url: `/relationships/${anglerId}`}),
        providesTags: ['Relationships'],
        keepUnusedDataFor: 0,
      }),

      listRelatedAnglers: build.infiniteQuery<
        RelatedAnglerPage,
        RelationshipList,
        string
      >({
        infiniteQueryOptions,
        query: ({queryArg: list, pageParam: cursor}) => ({
          url: '/relationships',
          params: {list, cursor},
        }),
        providesTags: ['Relationships'],
      }),

      changeRelationship: build.mutation<
        void,
        {anglerId: string; action: RelationshipAction}
      >({
        query: ({anglerId, action}) => {
          const {method, path} = RELATIONSHIP_ROUTES[action];
          return {method, url: `${path}/${anglerId}`};
        },
        invalidatesTags: ['Feed', 'Relationships'],
      }),

      createReport: build.mutation<void, NewReport>({
        query: data => ({method: 'POST', url: '/reports', data}),
      }),
    }),
  });

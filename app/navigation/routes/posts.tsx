import type {AnglerProfile} from '@tailspan/core/posts/post';
import type {PostedCatchReference} from '../../api/postsApi';
import {Followers} from '../../views/follows/Followers';
import {FollowRequests} from '../../views/follows/FollowRequests';
import {messages as followMessages} from '../../views/follows/messages';
import {PostEditor} from '../../views/post-editor/PostEditor';
import {messages as postedCatchMessages} from '../../views/posted-catch/messages';
import {PostedCatch} from '../../views/posted-catch/PostedCatch';
import {messages as postMessages} from '../../views/posts/messages';
import {messages as reportMessages} from '../../views/report/messages';
import {Report} from '../../views/report/Report';
import type {StackRoute} from '../stackRoute';

export type PostsParamList = {
  Followers: undefined;
  FollowRequests: undefined;
  PostedCatch: PostedCatchReference;
  PostEditor: {catchIds?: string[]} | undefined;
  /** Without postId, reports the angler. */
  Report: {angler: AnglerProfile; postId?: string};
};

export const postsRoutes: StackRoute<PostsParamList>[] = [
  {name: 'Followers', component: Followers, title: followMessages.followers},
  {
    name: 'FollowRequests',
    component: FollowRequests,
    title: followMessages.requestsTitle,
  },
  {
    name: 'PostedCatch',
    component: PostedCatch,
    title: postedCatchMessages.title,
  },
  {name: 'PostEditor', component: PostEditor, title: postMessages.newPost},
  {name: 'Report', component: Report, title: reportMessages.title},
];

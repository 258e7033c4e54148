import {PostEditor} from '../../views/post-editor/PostEditor';
import {messages} from '../messages';
import type {StackRoute} from '../stackRoute';

export type PostsParamList = {
  PostEditor: {catchIds?: string[]} | undefined;
};

export const postsRoutes: StackRoute<PostsParamList>[] = [
  {name: 'PostEditor', component: PostEditor, title: messages.posts},
];

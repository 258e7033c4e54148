import {randomUUID} from 'node:crypto';
import type {Page} from '@tailspan/core/api/paging';
import type {NewPost, Post} from '@tailspan/core/posts/post';
import type {
  RelatedAnglerPage,
  RelationshipList,
} from '@tailspan/core/posts/relationship';
import type {NewReport} from '@tailspan/core/posts/report';
import type {AxiosResponse} from 'axios';
import {signInClub} from '../contests/testClub';
import {createTestContest} from '../contests/testContest';
import type {DevServices} from '../server/devServices';
import {getSuccessBody, type TestAngler} from '../server/testAngler';

/** Signs in three anglers who share a contest and follow nobody. */
export const signInContestMembers = async (
  server: Pick<DevServices, 'url' | 'inbox'>,
) => {
  const {organizer, ana, ben} = await signInClub(server);
  const contest = await createTestContest(organizer, [ana, ben]);
  return {organizer, ana, ben, contest};
};

/** Resolves for every status. Without catchIds, it first uploads one catch. */
export const sendPost = async (
  author: TestAngler,
  fields: Partial<NewPost> = {},
): Promise<AxiosResponse> =>
  author.api.post('/posts', {
    id: randomUUID(),
    catchIds: fields.catchIds ?? [(await author.uploadCatch()).id],
    ...fields,
  });

export const publishPost = async (
  author: TestAngler,
  fields?: Partial<NewPost>,
): Promise<Post> => getSuccessBody(await sendPost(author, fields));

/** Resolves for every status. */
export const sendReport = (
  reporter: TestAngler,
  fields: Partial<NewReport>,
): Promise<AxiosResponse> =>
  reporter.api.post('/reports', {id: randomUUID(), reason: 'spam', ...fields});

export const addFollower = async (
  author: TestAngler,
  follower: TestAngler,
): Promise<void> => {
  getSuccessBody(await follower.api.put(`/following/${author.id}`));
  getSuccessBody(await author.api.put(`/followers/${follower.id}`));
};

export const getFeed = async ({api}: TestAngler): Promise<Post[]> =>
  getSuccessBody<Page<Post>>(await api.get('/posts')).items;

export const getFirstCatchPath = ({id, catches}: Post): string =>
  `/posts/${id}/catches/${catches[0].id}`;

export const listRelatedNames = async (
  {api}: TestAngler,
  list: RelationshipList,
): Promise<string[]> => {
  const {items} = getSuccessBody<RelatedAnglerPage>(
    await api.get('/relationships', {params: {list}}),
  );
  return items.map(({displayName}) => displayName);
};

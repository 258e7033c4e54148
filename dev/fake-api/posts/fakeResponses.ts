import {POST_ERRORS} from '@tailspan/core/posts/errors';
import type {AnglerProfile} from '@tailspan/core/posts/post';
import {createErrorFactory} from '../fakeApiError';
import type {FakeStore} from '../fakeStore';

export const createPostError = createErrorFactory(POST_ERRORS);

export const getProfile = (
  store: FakeStore,
  anglerId: string,
): AnglerProfile => ({
  anglerId,
  displayName: store.accounts.get(anglerId)?.displayName ?? '',
});

import type {Page, PageQuery} from '@tailspan/core/api/paging';
import {POST_ERRORS, type PostErrorCode} from '@tailspan/core/posts/errors';
import type {AnglerProfile} from '@tailspan/core/posts/post';
import {FakeApiError} from '../fakeApiError';
import type {FakeStore} from '../fakeStore';

export const createPostError = (code: PostErrorCode): FakeApiError =>
  new FakeApiError(
    POST_ERRORS[code].statusCode,
    code,
    POST_ERRORS[code].message,
  );

export const getProfile = (
  store: FakeStore,
  anglerId: string,
): AnglerProfile => ({
  anglerId,
  displayName: store.accounts.get(anglerId)?.displayName ?? '',
});

/** Returns a page of the rows, newest first. */
export const sliceTimePage = <TRow extends {id: string; createdAt: string}>(
  allRows: TRow[],
  {cursor, limit}: PageQuery,
): Page<TRow> => {
  const getSortKey = ({createdAt, id}: TRow) => `${createdAt}_${id}`;
  const rows = allRows
    .filter(row => !cursor || getSortKey(row) < cursor)
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? getSortKey(rows[limit - 1]) : null,
  };
};

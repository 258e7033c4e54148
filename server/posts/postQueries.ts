import type {PageQuery} from '@tailspan/core/api/paging';
import type {OverlayGeometry} from '@tailspan/core/measuring/overlayGeometry';
import type {PostedCatch} from '@tailspan/core/posts/post';
import type {EntityManager} from 'typeorm';
import {getPageParameters} from '../database/timePaging';
import type {PostEntity} from './entities/post.entity';

export interface PostedCatchRow extends Omit<PostedCatch, 'thumbnailUrl'> {
  mediaId: string;
}

export interface PostedCatchDetailsRow extends PostedCatchRow {
  geometry: OverlayGeometry;
}

export interface PostRow extends PostEntity {
  displayName: string;
  catches: PostedCatchRow[];
}

// No query here selects a catch's location, time, weather or notes.
const POSTED_CATCH_COLUMNS = `
  catches.id, species_code AS "speciesCode", length_mm AS "lengthMm",
  girth_mm AS "girthMm", weight_est_g AS "weightEstG", media_id AS "mediaId"`;

const SELECT_POSTS = `
  SELECT posts.id, user_id AS "userId", display_name AS "displayName", caption,
    takedown_reason AS "takedownReason", posts.created_at AS "createdAt",
    (
      SELECT json_agg(posted ORDER BY slide_index) FROM (
        SELECT slide_index, ${POSTED_CATCH_COLUMNS}
        FROM post_catches JOIN catches ON catches.id = catch_id
        WHERE post_id = posts.id
      ) posted
    ) AS catches
  FROM posts JOIN users ON users.id = user_id`;

// The viewer, $1, sees a post if it has one of these authors and is not hidden.
const SELECT_VISIBLE_AUTHORS = `
  SELECT $1::uuid AS author_id
  UNION ALL
  SELECT followee_id FROM follows WHERE follower_id = $1 AND status = 'accepted'`;
const IS_NOT_HIDDEN = '(takedown_reason IS NULL OR posts.user_id = $1)';

// The posts of author_id that come after the cursor, ($2, $3).
const SELECT_AUTHOR_POSTS = `
  SELECT id, created_at FROM posts
  WHERE user_id = author_id AND ${IS_NOT_HIDDEN} AND (created_at, id) < ($2, $3)`;
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

/** Does not authorize: for the post's author and the operator. */
export const findPostRow = async (
  manager: EntityManager,
  postId: string,
): Promise<PostRow | undefined> => {
  const [row] = await manager.query<PostRow[]>(
    `${SELECT_POSTS} WHERE posts.id = $1`,
    [postId],
  );
  return row;
};

/**
 * A page of N posts can come only from the N authors with the newest next post.
 * Every other author therefore costs one index entry, however many posts exist.
 */
export const listFeedRows = (
  manager: EntityManager,
  viewerId: string,
  query: PageQuery,
): Promise<PostRow[]> =>
  manager.query(
    `WITH page_authors AS (
       SELECT author_id FROM (${SELECT_VISIBLE_AUTHORS}) authors,
         LATERAL (${SELECT_AUTHOR_POSTS} ${NEWEST_FIRST} LIMIT 1) next_post
       ${NEWEST_FIRST} LIMIT $4
     )
     ${SELECT_POSTS}
     WHERE posts.id IN (
       SELECT id FROM page_authors,
         LATERAL (${SELECT_AUTHOR_POSTS} ${NEWEST_FIRST} LIMIT $4) next_posts
       ${NEWEST_FIRST} LIMIT $4
     )
     ORDER BY posts.created_at DESC, posts.id DESC`,
    [viewerId, ...getPageParameters(query)],
  );

export const findVisibleCatchRow = async (
  manager: EntityManager,
  viewerId: string,
  postId: string,
  catchId: string,
): Promise<PostedCatchDetailsRow | undefined> => {
  const [row] = await manager.query<PostedCatchDetailsRow[]>(
    `SELECT ${POSTED_CATCH_COLUMNS}, overlay_geometry AS geometry
     FROM post_catches
       JOIN posts ON posts.id = post_id
       JOIN catches ON catches.id = catch_id
     WHERE post_id = $2 AND catch_id = $3
       AND posts.user_id IN (${SELECT_VISIBLE_AUTHORS}) AND ${IS_NOT_HIDDEN}`,
    [viewerId, postId, catchId],
  );
  return row;
};

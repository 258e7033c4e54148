import type {
  RelatedAngler,
  RelatedAnglerPage,
  Relationship,
  RelationshipList,
  RelationshipQuery,
} from '@tailspan/core/posts/relationship';
import type {EntityManager} from 'typeorm';
import {haveSharedContest} from '../../contests/members/membership';
import {createTimePage, getPageParameters} from '../../database/timePaging';
import {NotFoundApiException} from '../../http/api.exception';

interface RelatedAnglerRow extends Omit<RelatedAngler, 'anglerId'> {
  id: string;
  createdAt: Date;
}

// In these queries $1 is the caller, and `id` is the other angler.
const SELECT_OUTGOING_FOLLOWS = `
  SELECT followee_id AS id, status, created_at FROM follows WHERE follower_id = $1`;

// A blocked angler's request is stored, so that it looks unanswered to them, and is left out here.
const SELECT_INCOMING_FOLLOWS = `
  SELECT follower_id AS id, status, created_at FROM follows
  WHERE followee_id = $1
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = follower_id)`;

const SELECT_BLOCKS = `
  SELECT blocked_id AS id, NULL AS status, created_at FROM blocks WHERE blocker_id = $1`;

const SELECT_SHARED_CONTEST_NAME = `
  SELECT name FROM contest_members own
    JOIN contest_members other USING (contest_id)
    JOIN contests ON contests.id = contest_id
  WHERE own.user_id = $1 AND other.user_id = related.id
  ORDER BY visibility = 'private' DESC, end_at DESC LIMIT 1`;

const LIST_QUERIES: Record<RelationshipList, string> = {
  requests: `${SELECT_INCOMING_FOLLOWS} AND status = 'requested'`,
  followers: `${SELECT_INCOMING_FOLLOWS} AND status = 'accepted'`,
  following: SELECT_OUTGOING_FOLLOWS,
  blocked: SELECT_BLOCKS,
};

export const getRelationship = async (
  manager: EntityManager,
  userId: string,
  anglerId: string,
): Promise<Relationship> => {
  const [relationship] = await manager.query<Relationship[]>(
    `SELECT
       (SELECT status FROM (${SELECT_OUTGOING_FOLLOWS}) outgoing WHERE id = $2) AS "outgoingStatus",
       (SELECT status FROM (${SELECT_INCOMING_FOLLOWS}) incoming WHERE id = $2) AS "incomingStatus",
       EXISTS (SELECT FROM (${SELECT_BLOCKS}) blocked WHERE id = $2) AS "isBlocked"`,
    [userId, anglerId],
  );
  return relationship;
};

export const listRelatedAnglers = async (
  manager: EntityManager,
  userId: string,
  query: RelationshipQuery,
): Promise<RelatedAnglerPage> => {
  const rows = await manager.query<RelatedAnglerRow[]>(
    `SELECT id, display_name AS "displayName", status, related.created_at AS "createdAt",
       (${SELECT_SHARED_CONTEST_NAME}) AS "sharedContestName"
     FROM (${LIST_QUERIES[query.list]}) related JOIN users USING (id)
     WHERE (related.created_at, id) < ($2, $3)
     ORDER BY related.created_at DESC, id DESC LIMIT $4`,
    [userId, ...getPageParameters(query)],
  );
  const [{totalCount}] = await manager.query<Array<{totalCount: number}>>(
    `SELECT count(*)::integer AS "totalCount" FROM (${LIST_QUERIES[query.list]}) related`,
    [userId],
  );
  const page = createTimePage(rows, 'createdAt', query, row => ({
    anglerId: row.id,
    displayName: row.displayName,
    status: row.status,
    sharedContestName: row.sharedContestName,
  }));
  return {...page, totalCount};
};

export const sharesContestWith = async (
  manager: EntityManager,
  userId: string,
  anglerId: string,
): Promise<boolean> =>
  userId !== anglerId && (await haveSharedContest(manager, userId, anglerId));

/** Throws a 404 unless a contest, follow or block links the two, so that an id never resolves to an unrelated angler's name. */
export const assertAnglerKnown = async (
  manager: EntityManager,
  userId: string,
  anglerId: string,
): Promise<void> => {
  const {outgoingStatus, incomingStatus, isBlocked} = await getRelationship(
    manager,
    userId,
    anglerId,
  );
  const isRelated =
    outgoingStatus !== null || incomingStatus !== null || isBlocked;
  if (!isRelated && !(await sharesContestWith(manager, userId, anglerId))) {
    throw new NotFoundApiException();
  }
};

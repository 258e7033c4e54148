import type {EntityManager} from 'typeorm';

/** What the angler has shown to others. It names no other angler. */
export interface Activity {
  posts: Array<{caption: string; createdAt: Date; catchIds: string[]}>;
  contestEntries: Array<{
    contestName: string;
    catchId: string;
    score: number;
    submittedAt: Date;
  }>;
}

export const getActivity = async (
  manager: EntityManager,
  userId: string,
): Promise<Activity> => ({
  posts: await manager.query(
    `SELECT caption, created_at AS "createdAt", ARRAY(
       SELECT catch_id FROM post_catches WHERE post_id = posts.id ORDER BY slide_index
     ) AS "catchIds"
     FROM posts WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  ),
  contestEntries: await manager.query(
    `SELECT name AS "contestName", catch_id AS "catchId", score, submitted_at AS "submittedAt"
     FROM contest_entries JOIN contests ON contests.id = contest_id
     WHERE user_id = $1 ORDER BY submitted_at`,
    [userId],
  ),
});

import type {EntityManager} from 'typeorm';
import {PostEntity} from '../entities/post.entity';
import {ReportEntity} from '../entities/report.entity';

export interface OpenReport extends Omit<ReportEntity, 'isOpen'> {
  reporterName: string;
  anglerName: string;
}

/** Oldest first. */
export const listOpenReports = (
  manager: EntityManager,
): Promise<OpenReport[]> =>
  manager.query(
    `SELECT reports.id, reports.created_at AS "createdAt", reason, details,
       post_id AS "postId", reported_caption AS "reportedCaption",
       reporter_id AS "reporterId", reporters.display_name AS "reporterName",
       angler_id AS "anglerId", anglers.display_name AS "anglerName"
     FROM reports
       JOIN users reporters ON reporters.id = reporter_id
       JOIN users anglers ON anglers.id = angler_id
     WHERE is_open ORDER BY reports.created_at`,
  );

export const dismissReport = async (
  manager: EntityManager,
  id: string,
): Promise<void> => {
  const {affected} = await manager.update(ReportEntity, {id}, {isOpen: false});
  if (!affected) {
    throw new Error(`No report has the id ${id}`);
  }
};

/** A null takedownReason restores the post. */
export const setTakedownReason = async (
  manager: EntityManager,
  id: string,
  takedownReason: string | null,
): Promise<void> => {
  const {affected} = await manager.update(PostEntity, {id}, {takedownReason});
  if (!affected) {
    throw new Error(`No post has the id ${id}`);
  }
};

/** Returns the number of reports that were open. */
export const closePostReports = async (
  manager: EntityManager,
  postId: string,
): Promise<number> => {
  const {affected = 0} = await manager.update(
    ReportEntity,
    {postId, isOpen: true},
    {isOpen: false},
  );
  return affected;
};
